import {useController, useForm, useWatch} from 'react-hook-form';

import {formatDays, LEAVE_TYPES} from './leaveLabels';
import {
  Card,
  DateRangePicker,
  DiscardGuard,
  Field,
  FormField,
  FormTextField,
  Notice,
  Screen,
  ScreenHeader,
  SegmentedControl,
  showToast,
  SubmitButton,
  SwitchField,
} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useCreateLeave, useLeavePreview} from '../../../services/api/leave';
import {spacing} from '../../../theme';
import {formatShortDateRange} from '../../../utils/dates';
import {OfflineNotice} from '../../common/ConnectionBanner';

const TYPE_OPTIONS = Object.entries(LEAVE_TYPES).map(([value, {label}]) => ({value, label}));

function buildLeaveDates({type, dates, halfDay}) {
  return {type, ...dates, halfDay: halfDay && dates?.from === dates?.to};
}

function CostNotice({dates, previewQuery: {data, error}}) {
  const range = formatShortDateRange(dates.from, dates.to, useToday());
  if (error?.isRefusal) {
    return <Notice tone="warning" message={error.message} />;
  }
  const balances =
    data?.annualCosts.map(
      ({days, balance}) => `${formatDays(balance.remaining - days)} for ${balance.year}`,
    ) ?? [];
  return (
    <Notice
      icon="calendar-range"
      message={data ? `${range} takes ${formatDays(data.days)}` : range}
      detail={balances.length > 0 ? `That leaves ${balances.join(' and ')}.` : undefined}
    />
  );
}

export function NewLeaveScreen() {
  const requestLeave = useCreateLeave();
  const form = useForm({defaultValues: {type: 'annual', dates: null, halfDay: false, reason: ''}});
  const {field, fieldState} = useController({
    control: form.control,
    name: 'dates',
    rules: {required: 'Choose your days on the calendar.'},
  });
  const dates = field.value;
  const leaveDates = buildLeaveDates(useWatch({control: form.control}));
  const submission = useFormSubmit(form, async values => {
    await requestLeave.mutateAsync({reason: values.reason, ...buildLeaveDates(values)});
    showToast('Leave requested');
  });
  // Once the request may exist, the preview would count it as other leave.
  const mayExist = !requestLeave.isIdle && !requestLeave.error?.isRefusal;
  const previewQuery = useLeavePreview(leaveDates, {enabled: dates !== null && !mayExist});
  const isRefusalCurrent = Object.entries(leaveDates).every(
    ([name, value]) => requestLeave.variables?.[name] === value,
  );
  const submitError = isRefusalCurrent ? submission.submitError : null;

  const footer = (
    <>
      {dates && !submitError && <CostNotice dates={dates} previewQuery={previewQuery} />}
      <SubmitButton label="Request leave" submission={{...submission, submitError}} />
    </>
  );
  return (
    <Screen isNarrow header={<ScreenHeader title="New Leave" />} footer={footer}>
      <OfflineNotice activity="Requesting leave" />
      <FormField
        form={form}
        name="type"
        component={SegmentedControl}
        label="Type of leave"
        options={TYPE_OPTIONS}
      />
      <Field error={fieldState.error?.message} hint="Tap your first day, then your last.">
        <Card style={{padding: spacing.sm}}>
          <DateRangePicker from={dates?.from ?? null} to={dates?.to} onChange={field.onChange} />
        </Card>
      </Field>
      {dates !== null && dates.from === dates.to && (
        <FormField form={form} name="halfDay" component={SwitchField} label="Half day" />
      )}
      <FormTextField
        form={form}
        name="reason"
        label="Reason (optional)"
        maxLength={500}
        enterKeyHint="done"
      />
      <DiscardGuard hasEdits={form.formState.isDirty} isSaved={requestLeave.isSuccess} />
    </Screen>
  );
}
