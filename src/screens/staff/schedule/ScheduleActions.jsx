import {useState} from 'react';

import {
  ActionSheet,
  BottomSheet,
  Button,
  ErrorNotice,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  SheetButton,
  showToast,
  Text,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {copyPreviousWeek, publishWeek, useScheduleMutation} from '../../../services/api/shifts';
import {formatTimeRange} from '../../../utils/shifts';
import {formatPlural} from '../../../utils/text';

function SkippedShiftsSheet({result: {copiedCount, skipped}, onClose}) {
  const {company} = useMembership();
  const {formatInstant} = useFormatters();
  return (
    <BottomSheet
      title={`${formatPlural(copiedCount, 'shift')} copied`}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}>
      <Text>{formatPlural(skipped.length, 'shift was', 'shifts were')} left out:</Text>
      <RowGroup>
        {skipped.map((shift, index) => (
          <ListRow
            key={index}
            leading={
              <IconTile
                icon={shift.code === 'on_leave' ? 'beach' : 'calendar-remove-outline'}
                tone="warning"
              />
            }
            title={`${formatInstant(shift.start, 'shortWeekday')} ${formatTimeRange(shift, company)}`}
            subtitle={shift.message}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}

function PublishSheet({schedule: {storeId, weekStart, unpublishedCount}, onClose}) {
  const publish = useScheduleMutation(publishWeek);
  // The schedule's count becomes 0 before the sheet closes.
  const [shiftCount] = useState(unpublishedCount);
  return (
    <ActionSheet
      title={`Publish ${formatPlural(shiftCount, 'shift')}?`}
      message="The people on them are notified, and see them in their app."
      confirmLabel="Publish shifts"
      variant="primary"
      onConfirm={() => publish.mutateAsync({storeId, weekStart}).then(() => showToast('Schedule published'))}
      onClose={onClose}
    />
  );
}

export function ScheduleActions({schedule}) {
  const {storeId, weekStart, unpublishedCount} = schedule;
  const copyWeek = useScheduleMutation(copyPreviousWeek);
  const [copyResult, setCopyResult] = useState(null);

  function reportCopy(result) {
    if (result.skipped.length > 0) {
      setCopyResult(result);
    } else if (result.copiedCount > 0) {
      showToast(`${formatPlural(result.copiedCount, 'shift')} copied`);
    } else {
      showToast('The week before has no shifts', 'warning');
    }
  }

  const startCopy = () => copyWeek.mutate({storeId, weekStart}, {onSuccess: reportCopy});
  const renderPublishSheet = closeSheet => <PublishSheet schedule={schedule} onClose={closeSheet} />;

  return (
    <>
      <ErrorNotice error={copyWeek.error} onRetry={startCopy} />
      <Row gap="md" canWrap>
        <Button
          flex={1}
          label="Copy last week"
          variant="secondary"
          isLoading={copyWeek.isPending}
          onPress={startCopy}
        />
        <SheetButton
          label="Publish"
          flex={3}
          disabled={unpublishedCount === 0}
          renderSheet={renderPublishSheet}
        />
      </Row>
      {copyResult && <SkippedShiftsSheet result={copyResult} onClose={() => setCopyResult(null)} />}
    </>
  );
}
