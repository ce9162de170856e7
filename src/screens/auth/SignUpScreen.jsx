import {useForm} from 'react-hook-form';

import {SocialSignIn} from './SocialSignIn';
import {SubmitButton, TextButton} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {signUp} from '../../services/api/auth';
import {EmailField} from '../common/EmailField';
import {NewPasswordField} from '../common/PasswordFields';
import {FullNameField} from '../common/PersonalFields';
import {FormFootnote, WelcomeFrame} from '../common/WelcomeFrame';

export function SignUpScreen({navigation}) {
  const {session, services} = useAppStore();
  const form = useForm({defaultValues: {fullName: '', email: '', password: ''}});
  const submission = useFormSubmit(form, async values =>
    session.startSession(await signUp(services.http.anonymous, values)),
  );

  return (
    <WelcomeFrame title="Get started" subtitle="Create your Shoplark account.">
      <FullNameField form={form} nextName="email" label="Your name" />
      <EmailField form={form} nextName="password" />
      <NewPasswordField
        form={form}
        name="password"
        label="Password"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label="Create account" submission={submission} />
      <SocialSignIn />
      <FormFootnote question="Already have an account?">
        <TextButton label="Sign in" variant="strong" onPress={() => navigation.popTo('SignIn')} />
      </FormFootnote>
    </WelcomeFrame>
  );
}
