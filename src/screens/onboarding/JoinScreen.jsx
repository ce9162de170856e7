import {useEffect, useEffectEvent, useState} from 'react';
import {useForm} from 'react-hook-form';

import {FormTextField, requireText, SubmitButton} from '../../components';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useSubmitApplication} from '../../services/api/applications';
import {useLookUpInvite} from '../../services/api/invites';
import {WelcomeFrame} from '../common/WelcomeFrame';
import {ApplicationForm} from './application/ApplicationForm';

function InviteCodeForm({linkedCode, onFound, onBack}) {
  const lookUpInvite = useLookUpInvite();
  const form = useForm({defaultValues: {inviteCode: linkedCode ?? ''}});
  const submission = useFormSubmit(form, async values => onFound(await lookUpInvite.mutateAsync(values)));

  const submitLinkedCode = useEffectEvent(() => linkedCode && submission.submitForm());
  useEffect(() => {
    submitLinkedCode();
  }, []);

  return (
    <WelcomeFrame title="Join a shop" subtitle="Enter the code that the owner gave you." onBack={onBack}>
      <FormTextField
        form={form}
        name="inviteCode"
        label="Invite code"
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
        validate={requireText('Enter your invite code.')}
      />
      <SubmitButton label="Continue" submission={submission} />
    </WelcomeFrame>
  );
}

export function JoinScreen({navigation, route}) {
  const submitApplication = useSubmitApplication();
  const [position, setPosition] = useState(null);
  const linkedCode = route.params?.code;
  if (position === null) {
    return (
      <InviteCodeForm
        key={linkedCode}
        linkedCode={linkedCode}
        onFound={setPosition}
        onBack={() => navigation.goBack()}
      />
    );
  }

  async function sendApplication(values) {
    const {companyId} = await submitApplication.mutateAsync({inviteCode: position.inviteCode, ...values});
    navigation.replace('ApplicationStatus', {companyId});
  }

  return <ApplicationForm position={position} onSubmit={sendApplication} />;
}
