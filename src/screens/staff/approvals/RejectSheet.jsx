import {useForm} from 'react-hook-form';

import {FormSheet, showToast, Text} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useRejectApplication} from '../../../services/api/applications';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {ReasonField} from '../../common/SuggestionField';

const COMMON_REASONS = [
  'The ID photo is hard to read',
  'The details don’t match the ID',
  'The job has been filled',
];

export function RejectSheet({application, onClose}) {
  const rejectApplication = useRejectApplication();
  const form = useForm({defaultValues: {reason: ''}});
  const submission = useFormSubmit(form, async ({reason}) => {
    await rejectApplication.mutateAsync({applicationId: application.id, reason});
    onClose();
    showToast('Application rejected');
  });
  return (
    <FormSheet
      title="Reject this application?"
      form={form}
      submission={submission}
      submitLabel="Reject application"
      variant="danger"
      onClose={onClose}>
      <Text>{application.fullName} sees your reason, and can correct the application and send it again.</Text>
      <OfflineNotice activity="Rejecting an application" />
      <ReasonField form={form} suggestions={COMMON_REASONS} />
    </FormSheet>
  );
}
