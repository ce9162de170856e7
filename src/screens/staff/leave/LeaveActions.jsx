import {useForm} from 'react-hook-form';

import {ActionSheet, Button, ErrorNotice, FormSheet, Row, SheetButton, showToast} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {approveLeave, cancelLeave, rejectLeave, useLeaveMutation} from '../../../services/api/leave';
import {ReasonField} from '../../common/SuggestionField';

const COMMON_REASONS = ['Too many people are away', 'It’s a busy period'];

function RejectLeaveSheet({leaveId, onClose}) {
  const reject = useLeaveMutation(rejectLeave);
  const form = useForm({defaultValues: {reason: ''}});
  const submission = useFormSubmit(form, async ({reason}) => {
    await reject.mutateAsync({leaveId, reason});
    onClose();
    showToast('Leave rejected');
  });
  return (
    <FormSheet
      title="Reject this leave?"
      form={form}
      submission={submission}
      submitLabel="Reject leave"
      variant="danger"
      onClose={onClose}>
      <ReasonField
        form={form}
        label="Reason (optional)"
        hint="They see it with your decision."
        validate={undefined}
        suggestions={COMMON_REASONS}
      />
    </FormSheet>
  );
}

export function LeaveActions({request: {id: leaveId, status, canDecide}, canCancel}) {
  const approve = useLeaveMutation(approveLeave);
  const cancel = useLeaveMutation(cancelLeave);
  const sendApproval = () => approve.mutate({leaveId}, {onSuccess: () => showToast('Leave approved')});
  const renderCancelSheet = closeSheet => (
    <ActionSheet
      title="Cancel this request?"
      message="You can ask for these days again later."
      confirmLabel="Yes, cancel it"
      cancelLabel="Keep it"
      onConfirm={() => cancel.mutateAsync({leaveId}).then(() => showToast('Request cancelled'))}
      onClose={closeSheet}
    />
  );
  const suffix = status === 'pending' ? '' : ' instead';

  return (
    <>
      <ErrorNotice error={approve.error} onRetry={sendApproval} />
      <Row gap="md" canWrap>
        {canCancel && (
          <SheetButton
            label="Cancel request"
            variant="destructive"
            flex={1}
            renderSheet={renderCancelSheet}
          />
        )}
        {canDecide && !canCancel && status !== 'rejected' && (
          <SheetButton
            label={`Reject${suffix}`}
            variant="destructive"
            flex={1}
            renderSheet={closeSheet => <RejectLeaveSheet leaveId={leaveId} onClose={closeSheet} />}
          />
        )}
        {canDecide && status !== 'approved' && (
          <Button
            label={`Approve${suffix}`}
            flex={canCancel ? 1 : 3}
            isLoading={approve.isPending}
            onPress={sendApproval}
          />
        )}
      </Row>
    </>
  );
}
