import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';

import {
  Button,
  ChipGroup,
  Columns,
  DateField,
  ErrorNotice,
  Field,
  FormField,
  FormSheet,
  Notice,
  SelectField,
  showToast,
} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useMembership} from '../../../hooks/useWorkspace';
import {deleteShift, updateShift, useCreateShift, useScheduleMutation} from '../../../services/api/shifts';
import {countMinutes, formatMinutes} from '../../../utils/dates';
import {buildShiftTimes, getShiftClockTimes} from '../../../utils/shifts';
import {joinParts} from '../../../utils/text';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {TimeField} from '../../common/DateTimeField';

const DEFAULT_TIMES = {startMinutes: 9 * 60, endMinutes: 17 * 60, breakMin: 30};
const COMMON_BREAK_MINUTES = [0, 15, 30, 45, 60];

function BreakField({value, onChange}) {
  const options = [...new Set([...COMMON_BREAK_MINUTES, value])].map(minutes => ({
    value: minutes,
    label: minutes === 0 ? 'None' : String(minutes),
  }));
  return (
    <Field label="Unpaid break in minutes">
      <ChipGroup
        label="Unpaid break in minutes"
        layout="stretch"
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}

function RemoveShiftButton({shift, onRemoved}) {
  const removeShift = useScheduleMutation(deleteShift);
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmRemoval = () => removeShift.mutate(shift, {onSuccess: onRemoved});
  return (
    <>
      <ErrorNotice error={removeShift.error} onRetry={confirmRemoval} />
      {isConfirming ? (
        <Button
          label={shift.published ? 'Remove it and tell them' : 'Yes, remove it'}
          variant="danger"
          isLoading={removeShift.isPending}
          onPress={confirmRemoval}
        />
      ) : (
        <Button
          label="Remove shift"
          icon="trash-can-outline"
          variant="destructive"
          onPress={() => setIsConfirming(true)}
        />
      )}
    </>
  );
}

/** Edits `shift`, or else adds one for `row` on `date`, at the times of that person's latest shift. */
export function ShiftSheet({schedule, row, date, shift, onSaved, onClose}) {
  const {company} = useMembership();
  const createMutation = useCreateShift();
  const updateMutation = useScheduleMutation(updateShift);
  const template = shift ?? row?.shifts.at(-1);
  const times = template
    ? {...getShiftClockTimes(template, company), breakMin: template.breakMin}
    : DEFAULT_TIMES;
  const form = useForm({defaultValues: {employeeId: row?.employeeId ?? '', date, ...times}});
  const values = useWatch({control: form.control});
  const {start, end} = buildShiftTimes(values, company);

  function closeWithToast(message) {
    onClose();
    showToast(message);
  }

  const submission = useFormSubmit(form, async ({employeeId, breakMin}) => {
    const target = shift ? {id: shift.id} : {storeId: schedule.storeId};
    await (shift ? updateMutation : createMutation).mutateAsync({
      ...target,
      employeeId,
      start,
      end,
      breakMin,
    });
    closeWithToast(shift ? 'Shift saved' : 'Shift added as a draft');
    onSaved?.(values.date);
  });
  const personOptions = schedule.rows
    .filter(entry => entry.canTakeShifts || entry.employeeId === row?.employeeId)
    .map(entry => ({value: entry.employeeId, label: entry.employeeName}));
  const paidMinutes = Math.max(countMinutes(start, end) - values.breakMin, 0);

  return (
    <FormSheet
      title={shift ? 'Edit shift' : 'New shift'}
      form={form}
      submission={submission}
      submitLabel="Save shift"
      onClose={onClose}>
      <OfflineNotice activity="Changing the schedule" />
      <Columns>
        <FormField
          form={form}
          name="employeeId"
          component={SelectField}
          label="Person"
          options={personOptions}
          validate={value => (value ? undefined : 'Choose a person.')}
        />
        <FormField form={form} name="date" component={DateField} label="Date" />
      </Columns>
      <Columns>
        <FormField form={form} name="startMinutes" component={TimeField} label="Starts" />
        <FormField form={form} name="endMinutes" component={TimeField} label="Ends" />
      </Columns>
      <FormField form={form} name="breakMin" component={BreakField} />
      <Notice
        icon="clock-outline"
        message={joinParts([
          `${formatMinutes(paidMinutes)} of work`,
          values.endMinutes < values.startMinutes && 'ends the next day',
        ])}
        detail={shift?.published ? 'This shift is published, so they’re told of a change.' : undefined}
      />
      {shift && <RemoveShiftButton shift={shift} onRemoved={() => closeWithToast('Shift removed')} />}
    </FormSheet>
  );
}
