import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {Divider, FormSheet, Row, Stack, Text} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useAuthOptions} from '../../services/api/account';
import {linkProvider} from '../../services/api/auth';
import {CurrentPasswordField} from '../common/PasswordFields';
import {ProviderButtons} from '../common/ProviderButtons';

function LinkAccountSheet({email, linkToken, onClose}) {
  const {session, services} = useAppStore();
  const form = useForm({defaultValues: {password: ''}});
  const submission = useFormSubmit(form, async ({password}) =>
    session.startSession(await linkProvider(services.http.anonymous, {linkToken, password})),
  );
  return (
    <FormSheet
      title="Connect your account"
      form={form}
      submission={submission}
      submitLabel="Connect and sign in"
      onClose={onClose}>
      <Text>{email} already has a Shoplark account. Enter its password once to connect the two.</Text>
      <CurrentPasswordField
        form={form}
        label="Shoplark password"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
    </FormSheet>
  );
}

export function SocialSignIn() {
  const {session} = useAppStore();
  const [pendingLink, setPendingLink] = useState(null);
  if (useAuthOptions().providers.length === 0) {
    return null;
  }
  return (
    <>
      <Row>
        <Stack flex={1}>
          <Divider />
        </Stack>
        <Text variant="caption">or</Text>
        <Stack flex={1}>
          <Divider />
        </Stack>
      </Row>
      <ProviderButtons onTokens={session.startSession} onPasswordRequired={setPendingLink} />
      {pendingLink && <LinkAccountSheet {...pendingLink} onClose={() => setPendingLink(null)} />}
    </>
  );
}
