import {observer} from 'mobx-react-lite';
import {useForm} from 'react-hook-form';

import {SocialSignIn} from './SocialSignIn';
import {Notice, Row, SubmitButton, TextButton} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useAuthOptions} from '../../services/api/account';
import {signIn} from '../../services/api/auth';
import {EmailField} from '../common/EmailField';
import {CurrentPasswordField} from '../common/PasswordFields';
import {FormFootnote, WelcomeFrame} from '../common/WelcomeFrame';

export const SignInScreen = observer(function SignInScreen({navigation}) {
  const {session, services} = useAppStore();
  const {canSendMail} = useAuthOptions();
  const form = useForm({defaultValues: {email: '', password: ''}});
  const submission = useFormSubmit(form, async values =>
    session.startSession(await signIn(services.http.anonymous, values)),
  );

  function openPasswordReset() {
    session.setResetEmail(form.getValues('email'));
    navigation.navigate('ResetPassword');
  }

  return (
    <WelcomeFrame title="Shoplark" subtitle="Sales, stock and staff, in one place.">
      {session.hasExpired && (
        <Notice
          message="You’ve been signed out"
          detail="Sign in again. Sales waiting to sync are safe on this device."
        />
      )}
      <EmailField form={form} nextName="password" />
      <CurrentPasswordField form={form} enterKeyHint="go" onSubmitEditing={submission.submitForm} />
      {canSendMail && (
        <Row justify="flex-end">
          <TextButton label="Forgot password?" onPress={openPasswordReset} />
        </Row>
      )}
      <SubmitButton label="Sign in" submission={submission} />
      <SocialSignIn />
      <FormFootnote question="New here?">
        <TextButton
          label="Create an account"
          variant="strong"
          onPress={() => navigation.navigate('SignUp')}
        />
      </FormFootnote>
    </WelcomeFrame>
  );
});
