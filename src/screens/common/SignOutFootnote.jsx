import {FormFootnote} from './WelcomeFrame';
import {TextButton} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';

export function SignOutFootnote() {
  const {session} = useAppStore();
  return (
    <FormFootnote question="Wrong account?">
      <TextButton label="Sign out" variant="strong" onPress={() => session.signOut()} />
    </FormFootnote>
  );
}
