import {FormFootnote} from './WelcomeFrame';
import {TextButton} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';

/** `email` is missing while the account cannot be loaded. */
export function SignOutFootnote({email}) {
  const {session} = useAppStore();
  return (
    <FormFootnote question={email ? `Not ${email}?` : 'Wrong account?'}>
      <TextButton label="Sign out" variant="strong" onPress={() => session.signOut()} />
    </FormFootnote>
  );
}
