import {useForm} from 'react-hook-form';

import {FormField, FormSheet, showToast, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {DateTimeField} from '../DateTimeField';

const SUGGESTED_DURATION_MS = 8 * 60 * 60_000;

export function MissedClockOutSheet({clock, start, onClose}) {
  const {formatInstant} = useFormatters();
  const form = useForm({
    defaultValues: {leftAt: new Date(Date.parse(start) + SUGGESTED_DURATION_MS).toISOString()},
  });
  const submission = useFormSubmit(form, async ({leftAt}) => {
    await clock.submitEvent({kind: 'out', leftAt});
    onClose();
    showToast('Saved for a manager to confirm');
  });
  const validateTime = leftAt =>
    Date.parse(start) < Date.parse(leftAt) && Date.parse(leftAt) <= clock.nowMs
      ? undefined
      : 'Choose a time between your clock-in and now.';

  return (
    <FormSheet
      title="When did you leave?"
      form={form}
      submission={submission}
      submitLabel="Save clock-out"
      onClose={onClose}>
      <Text>
        You clocked in on {formatInstant(start, 'dayAndTime')}. These hours count once a manager has confirmed
        them.
      </Text>
      <FormField
        form={form}
        name="leftAt"
        component={DateTimeField}
        label="Clock-out"
        isPast
        validate={validateTime}
      />
    </FormSheet>
  );
}
