import {FormTextField, requireText} from '../../components';

export function FullNameField(props) {
  return (
    <FormTextField
      name="fullName"
      label="Full name"
      autoComplete="name"
      autoCapitalize="words"
      maxLength={120}
      validate={requireText('Enter your name.')}
      {...props}
    />
  );
}

export function PhoneField(props) {
  return (
    <FormTextField name="phone" label="Phone" inputMode="tel" autoComplete="tel" maxLength={40} {...props} />
  );
}

/** A field for an ID or bank account number, which the keyboard must neither correct nor remember. */
export function IdentifierField(props) {
  return (
    <FormTextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      maxLength={100}
      {...props}
    />
  );
}
