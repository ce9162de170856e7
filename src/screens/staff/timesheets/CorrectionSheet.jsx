import {useForm, useWatch} from 'react-hook-form';

import {suggestTimes} from './suggestedTimes';
import {
  FormField,
  FormSheet,
  SegmentedControl,
  SelectField,
  showToast,
  SwitchField,
  Text,
} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useNow} from '../../../hooks/useNow';
import {useMembership} from '../../../hooks/useWorkspace';
import {useCreateClockCorrection, useServerOffsetMs} from '../../../services/api/attendance';
import {getLocalDate} from '../../../utils/dates';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {DateTimeField} from '../../common/DateTimeField';
import {buildEntityOptions} from '../../common/labels';
import {ReasonField} from '../../common/SuggestionField';

const ACTION_OPTIONS = [
  {value: 'save', label: 'Keep the entry'},
  {value: 'remove', label: 'Remove it'},
];
const COMMON_REASONS = ['Forgot to clock out', 'Forgot to clock in', 'The times are right'];
const REMOVAL_REASONS = ['Clocked twice', 'Clocked by mistake'];

/** Corrects, confirms or removes `period`. Without one, it adds time on `day`. */
export function CorrectionSheet({timesheet, day, period, onClose}) {
  const {company, stores} = useMembership();
  const today = useToday();
  const nowMs = useNow() + useServerOffsetMs();
  const createCorrection = useCreateClockCorrection();
  const isRunning = period?.status === 'running';
  const needsStore = !period && timesheet.storeId === null;
  const form = useForm({
    defaultValues: {
      action: 'save',
      ...suggestTimes({period, day, nowMs}, company),
      isStillAtWork: isRunning,
      storeId: needsStore ? stores[0].id : null,
      reason: '',
    },
  });
  const {action, isStillAtWork} = useWatch({control: form.control});
  const isRemoval = action === 'remove';
  const submission = useFormSubmit(form, async ({start, end, storeId, reason}) => {
    const times = isRemoval ? {} : {start, end: isStillAtWork ? null : end};
    const date = isRemoval ? day.date : getLocalDate(start, company);
    const body = {employeeId: timesheet.employeeId, periodId: period?.id, storeId, reason, ...times};
    try {
      await createCorrection.mutateAsync({date, body});
    } catch (error) {
      if (isStillAtWork) {
        // That field is hidden, so its message must appear above the button.
        delete error.fields?.end;
      }
      throw error;
    }
    onClose();
    showToast(isRemoval ? 'Entry removed' : 'Times saved');
  });

  return (
    <FormSheet
      title={period ? 'Check this entry' : 'Add time'}
      form={form}
      submission={submission}
      submitLabel={isRemoval ? 'Remove entry' : 'Confirm times'}
      variant={isRemoval ? 'danger' : 'primary'}
      onClose={onClose}>
      <OfflineNotice activity="Correcting time" />
      {period && (
        <FormField
          form={form}
          name="action"
          component={SegmentedControl}
          label="What to do"
          options={ACTION_OPTIONS}
        />
      )}
      {isRemoval ? (
        <Text>This time won’t be paid. The original stays in the history.</Text>
      ) : (
        <>
          <FormField form={form} name="start" component={DateTimeField} label="Clock-in" isPast />
          {(isRunning || (!period && day.date === today)) && (
            <FormField form={form} name="isStillAtWork" component={SwitchField} label="Still at work" />
          )}
          {!isStillAtWork && (
            <FormField form={form} name="end" component={DateTimeField} label="Clock-out" isPast />
          )}
          {needsStore && stores.length > 1 && (
            <FormField
              form={form}
              name="storeId"
              component={SelectField}
              label="Store"
              options={buildEntityOptions(stores)}
            />
          )}
        </>
      )}
      <ReasonField form={form} suggestions={isRemoval ? REMOVAL_REASONS : COMMON_REASONS} />
    </FormSheet>
  );
}
