import {useForm} from 'react-hook-form';

import {EmailField} from './EmailField';
import {FormTextField, PasswordField, requireText, SubmitButton, TextButton} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {signUp} from '../../services/api/auth';
import {FormFootnote, WelcomeFrame} from '../common/WelcomeFrame';

export function SignUpScreen({navigation}) {
  const {session, services} = useAppStore();
  const form = useForm({defaultValues: {fullName: '', email: '', password: ''}});
  const submission = useFormSubmit(form, async values =>
    session.startSession(await signUp(services.http.anonymous, values)),
  );

  return (
    <WelcomeFrame title="Get started" subtitle="Create your Shoplark account.">
      <FormTextField
        form={form}
        name="fullName"
        nextName="email"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        validate={requireText('Enter your name.')}
      />
      <EmailField form={form} nextName="password" />
      <FormTextField
        form={form}
        name="password"
        component={PasswordField}
        label="Password"
        hint="At least 8 characters."
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
        validate={requireText('Choose a password.')}
      />
      <SubmitButton label="Create account" submission={submission} />
      <FormFootnote question="Already have an account?">
        <TextButton label="Sign in" variant="strong" onPress={() => navigation.popTo('SignIn')} />
      </FormFootnote>
    </WelcomeFrame>
  );
}
