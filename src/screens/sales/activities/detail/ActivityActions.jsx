import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import {
  ActionSheet,
  Button,
  ErrorNotice,
  FormField,
  FormSheet,
  FormTextField,
  SheetButton,
  ShortcutRow,
  ShortcutTile,
  showToast,
} from '../../../../components';
import {useFormSubmit} from '../../../../hooks/useFormSubmit';
import {
  cancelActivity,
  createActivity,
  endActivity,
  updateActivity,
  useActivityMutation,
} from '../../../../services/api/activities';
import {parseQty} from '../../../../utils/numberInput';
import {formatCount, joinParts} from '../../../../utils/text';
import {OfflineNotice} from '../../../common/ConnectionBanner';
import {DateTimeField} from '../../../common/DateTimeField';
import {QtyField} from '../../../common/NumberFields';
import {buildCopyRequest, isRunning} from '../activityState';

function TermsSheet({activity, onClose}) {
  const changeTerms = useActivityMutation(updateActivity);
  const {id, sold, stockCoverage} = activity;
  const form = useForm({defaultValues: {cap: String(activity.cap), end: activity.end}});
  const submission = useFormSubmit(form, async ({cap, end}) => {
    await changeTerms.mutateAsync({activityId: id, cap: parseQty(cap).value, end});
    onClose();
    showToast('Activity changed');
  });
  return (
    <FormSheet title="Change cap or end" form={form} submission={submission} onClose={onClose}>
      <OfflineNotice activity="Changing an activity" />
      <FormTextField
        form={form}
        name="cap"
        component={QtyField}
        label="Quantity cap"
        hint={joinParts([
          `${formatCount(sold)} sold`,
          stockCoverage !== null && `stock covers ${formatCount(stockCoverage)} more`,
        ])}
        validate={text => parseQty(text).error}
      />
      <FormField form={form} name="end" component={DateTimeField} label="End" />
    </FormSheet>
  );
}

function ClosingSheet({activity, sendRequest, successMessage, ...sheetProps}) {
  const closeActivity = useActivityMutation(sendRequest);
  return (
    <ActionSheet
      cancelLabel="Keep selling"
      onConfirm={() =>
        closeActivity.mutateAsync({activityId: activity.id}).then(() => showToast(successMessage))
      }
      {...sheetProps}
    />
  );
}

const END_SHEET = {
  sendRequest: endActivity,
  title: 'End this activity now?',
  message: 'It goes off sale and can’t be restarted. Its orders are kept.',
  confirmLabel: 'End activity',
  successMessage: 'Activity ended',
};
const CANCEL_SHEET = {
  sendRequest: cancelActivity,
  title: 'Cancel this activity?',
  message: 'It goes off sale for good, and any order that still arrives is refused.',
  confirmLabel: 'Cancel activity',
  successMessage: 'Activity cancelled',
};

export function ActivityActions({activity}) {
  const navigation = useNavigation();
  const createCopy = useActivityMutation(createActivity);

  function renderAction(tileProps, Sheet, sheetProps) {
    return (
      <SheetButton
        component={ShortcutTile}
        {...tileProps}
        renderSheet={closeSheet => <Sheet activity={activity} onClose={closeSheet} {...sheetProps} />}
      />
    );
  }

  function copyActivity() {
    if (!createCopy.isPending) {
      createCopy.mutate(buildCopyRequest(activity, Date.now()), {
        onSuccess: ({id}) => navigation.replace('ActivityBuilder', {activityId: id}),
      });
    }
  }

  return (
    <>
      {isRunning(activity) ? (
        <ShortcutRow>
          {renderAction({label: 'Change', icon: 'pencil-outline', tone: 'primary'}, TermsSheet)}
          <ShortcutTile label="Copy" icon="content-copy" tone="indigo" onPress={copyActivity} />
          {renderAction({label: 'End now', icon: 'flag-checkered', tone: 'warning'}, ClosingSheet, END_SHEET)}
          {activity.sold === 0 &&
            renderAction({label: 'Cancel', icon: 'cancel', tone: 'danger'}, ClosingSheet, CANCEL_SHEET)}
        </ShortcutRow>
      ) : (
        <Button
          label="Copy as a new activity"
          icon="content-copy"
          variant="secondary"
          isLoading={createCopy.isPending}
          onPress={copyActivity}
        />
      )}
      <ErrorNotice error={createCopy.error} onRetry={copyActivity} />
    </>
  );
}
