import {observer} from 'mobx-react-lite';
import {useForm} from 'react-hook-form';

import {EmailField} from './EmailField';
import {FormTextField, Notice, PasswordField, SubmitButton, TextButton} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {signIn} from '../../services/api/auth';
import {FormFootnote, WelcomeFrame} from '../common/WelcomeFrame';

export const SignInScreen = observer(function SignInScreen({navigation}) {
  const {session, services} = useAppStore();
  const form = useForm({defaultValues: {email: '', password: ''}});
  const submission = useFormSubmit(form, async values =>
    session.startSession(await signIn(services.http.anonymous, values)),
  );

  return (
    <WelcomeFrame title="Shoplark" subtitle="Sales, stock and staff, in one place.">
      {session.hasExpired && (
        <Notice
          message="You’ve been signed out"
          detail="Sign in again. Sales waiting to sync are safe on this device."
        />
      )}
      <EmailField form={form} nextName="password" />
      <FormTextField
        form={form}
        name="password"
        component={PasswordField}
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
        validate={password => (password ? undefined : 'Enter your password.')}
      />
      <SubmitButton label="Sign in" submission={submission} />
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
