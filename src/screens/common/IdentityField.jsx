import {useState} from 'react';

import {CurrentPasswordField} from './PasswordFields';
import {ProviderButtons} from './ProviderButtons';
import {Field, Notice} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useAccount} from '../../services/api/account';

/** Asks the user to prove who they are: with the field `password` of `form`, or by signing in again. */
export function IdentityField({form}) {
  const {session} = useAppStore();
  const {hasPassword} = useAccount().data;
  const [isConfirmed, setIsConfirmed] = useState(null);
  if (hasPassword) {
    return <CurrentPasswordField form={form} label="Your password" enterKeyHint="done" />;
  }
  if (isConfirmed) {
    // The server accepts a sign-in as proof for only a few minutes.
    const action = {label: 'Confirm again', onPress: () => setIsConfirmed(null)};
    return <Notice tone="success" message="You’ve confirmed that it’s you." action={action} />;
  }
  return (
    <Field
      label="Confirm that it’s you"
      error={isConfirmed === false && 'That’s a different account. Use the one you’re signed in with.'}>
      <ProviderButtons onTokens={async tokens => setIsConfirmed(await session.renewSession(tokens))} />
    </Field>
  );
}
