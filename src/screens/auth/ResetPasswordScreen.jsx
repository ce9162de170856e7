import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {FormTextField, requireText, SubmitButton, TextButton} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {requestPasswordReset, resetPassword} from '../../services/api/auth';
import {EmailField} from '../common/EmailField';
import {NewPasswordField} from '../common/PasswordFields';
import {FormFootnote, WelcomeFrame} from '../common/WelcomeFrame';

function EmailStep({initialEmail, onSent, onCancel}) {
  const {http} = useAppStore().services;
  const form = useForm({defaultValues: {email: initialEmail}});
  const submission = useFormSubmit(form, async ({email}) => {
    await requestPasswordReset(http.anonymous, {email});
    onSent(email.trim());
  });
  return (
    <WelcomeFrame title="Reset password" subtitle="We’ll email you a code to choose a new one.">
      <EmailField form={form} enterKeyHint="send" onSubmitEditing={submission.submitForm} />
      <SubmitButton label="Send code" submission={submission} />
      <FormFootnote question="Remembered it?">
        <TextButton label="Sign in" variant="strong" onPress={onCancel} />
      </FormFootnote>
    </WelcomeFrame>
  );
}

function CodeStep({email, onRestart}) {
  const {session, services} = useAppStore();
  const form = useForm({defaultValues: {code: '', newPassword: ''}});
  const submission = useFormSubmit(form, async values =>
    session.startSession(await resetPassword(services.http.anonymous, {email, ...values})),
  );
  return (
    <WelcomeFrame title="Check your email" subtitle={`If ${email} has an account, a code is on its way.`}>
      <FormTextField
        form={form}
        name="code"
        nextName="newPassword"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        validate={requireText('Enter the code from the email.')}
      />
      <NewPasswordField
        form={form}
        hint="At least 8 characters. Your other devices will be signed out."
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label="Save and sign in" submission={submission} />
      <FormFootnote question="No email?">
        <TextButton label="Send a new code" variant="strong" onPress={onRestart} />
      </FormFootnote>
    </WelcomeFrame>
  );
}

export function ResetPasswordScreen({navigation}) {
  const {session} = useAppStore();
  const [{email, isCodeSent}, setProgress] = useState({email: session.resetEmail, isCodeSent: false});
  return isCodeSent ? (
    <CodeStep email={email} onRestart={() => setProgress({email, isCodeSent: false})} />
  ) : (
    <EmailStep
      initialEmail={email}
      onSent={sentEmail => setProgress({email: sentEmail, isCodeSent: true})}
      onCancel={() => navigation.popTo('SignIn')}
    />
  );
}
