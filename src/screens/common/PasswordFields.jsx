import {FormTextField, PasswordField, requireText} from '../../components';

export function CurrentPasswordField(props) {
  return (
    <FormTextField
      name="password"
      component={PasswordField}
      label="Password"
      autoComplete="current-password"
      validate={password => (password ? undefined : 'Enter your password.')}
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  return (
    <FormTextField
      name="newPassword"
      component={PasswordField}
      label="New password"
      hint="At least 8 characters."
      autoComplete="new-password"
      enterKeyHint="go"
      validate={requireText('Choose a password.')}
      {...props}
    />
  );
}
