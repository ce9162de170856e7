import {ActionSheet, Row, SheetButton, showToast, TextButton} from '../../../../components';
import {deleteDraft, useActivityMutation} from '../../../../services/api/activities';
import {sizes} from '../../../../theme';

export function DeleteDraftButton({activityId, onDeleted}) {
  const removeDraft = useActivityMutation(deleteDraft);

  async function confirmDeletion() {
    await removeDraft.mutateAsync({activityId});
    onDeleted();
    showToast('Draft deleted');
  }

  const renderSheet = closeSheet => (
    <ActionSheet
      title="Delete this draft?"
      message="It can’t be brought back."
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onClose={closeSheet}
    />
  );
  return (
    <Row justify="center" style={{minHeight: sizes.touchTarget}}>
      <SheetButton component={TextButton} label="Delete draft" color="danger" renderSheet={renderSheet} />
    </Row>
  );
}
