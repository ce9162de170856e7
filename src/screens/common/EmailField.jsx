import {FormTextField, requireText} from '../../components';

export function EmailField(props) {
  return (
    <FormTextField
      name="email"
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      validate={requireText('Enter your email address.')}
      {...props}
    />
  );
}
