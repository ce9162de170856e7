import {useEffect, useEffectEvent, useState} from 'react';
import {useForm} from 'react-hook-form';

import {FormTextField, requireText, SubmitButton} from '../../components';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useSubmitApplication} from '../../services/api/applications';
import {useLookUpInvite} from '../../services/api/invites';
import {WelcomeFrame} from '../common/WelcomeFrame';
import {ApplicationForm} from './application/ApplicationForm';

function InviteCodeForm({form, submission, onBack}) {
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
  const lookUpInvite = useLookUpInvite();
  const form = useForm({defaultValues: {inviteCode: ''}});
  const submission = useFormSubmit(form, async values => setPosition(await lookUpInvite.mutateAsync(values)));

  // A link that is opened over the application replaces its invite, and keeps what has been entered.
  const linkedCode = route.params?.code;
  const submitCode = useEffectEvent(code => {
    form.setValue('inviteCode', code);
    submission.submitForm();
  });
  useEffect(() => {
    if (linkedCode) {
      submitCode(linkedCode);
    }
  }, [linkedCode]);

  if (position === null) {
    return <InviteCodeForm form={form} submission={submission} onBack={() => navigation.goBack()} />;
  }

  return (
    <ApplicationForm
      position={position}
      onSubmit={values => submitApplication.mutateAsync({inviteCode: position.inviteCode, ...values})}
      onSent={({companyId}) => navigation.replace('ApplicationStatus', {companyId})}
    />
  );
}
