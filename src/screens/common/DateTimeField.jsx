import {useState} from 'react';

import {BottomSheet, Button, DateField, Field, OptionSheet, PickerField, Row, Stack} from '../../components';
import {useToday} from '../../hooks/useFormatters';
import {useMembership} from '../../hooks/useWorkspace';
import {usePlatform} from '../../platform';
import {useTheme} from '../../theme';
import {formatClockTime, getClockMinutes, getLocalDate, toInstant} from '../../utils/dates';

const DEFAULT_CLOCK_MINUTES = 9 * 60;
const LIST_STEP_MINUTES = 15;

function listTimeOptions(stepMinutes) {
  return Array.from({length: (24 * 60) / stepMinutes}, (_, index) => ({
    value: index * stepMinutes,
    label: formatClockTime(index * stepMinutes),
  }));
}

/** Picks a time of day, as minutes after midnight, with the device's picker or else from a list. */
export function TimeField({label, value, onChange, stepMinutes = LIST_STEP_MINUTES}) {
  const {TimePicker} = usePlatform();
  const {isDark} = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const pickerProps = {value: value ?? DEFAULT_CLOCK_MINUTES, onChange, onClose: () => setIsOpen(false)};

  function confirmTime() {
    // A spinner reports only changes, not the time that it opened on.
    if (value === null) {
      onChange(DEFAULT_CLOCK_MINUTES);
    }
    setIsOpen(false);
  }

  const renderSheet = picker => (
    <BottomSheet
      title={label}
      footer={<Button label="Done" onPress={confirmTime} />}
      onClose={pickerProps.onClose}>
      {picker}
    </BottomSheet>
  );
  return (
    <>
      <PickerField
        label={label}
        text={value === null ? undefined : formatClockTime(value)}
        icon="clock-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && TimePicker && <TimePicker isDark={isDark} renderSheet={renderSheet} {...pickerProps} />}
      {isOpen && !TimePicker && (
        <OptionSheet title={label} options={listTimeOptions(stepMinutes)} {...pickerProps} />
      )}
    </>
  );
}

/** Picks an instant in the company's time zone: from today on, or with `isPast` until today and to the minute. */
export function DateTimeField({label, value, onChange, error, hint, isPast = false}) {
  const {company} = useMembership();
  const today = useToday();
  const date = value && getLocalDate(value, company);
  const minutes = value ? getClockMinutes(value, company) : null;
  return (
    <Field error={error} hint={hint}>
      <Row gap="md" align="flex-end">
        <Stack flex={6}>
          <DateField
            label={`${label} date`}
            value={date}
            {...(isPast ? {maxDate: today} : {minDate: today})}
            onChange={newDate => onChange(toInstant(newDate, minutes ?? DEFAULT_CLOCK_MINUTES, company))}
          />
        </Stack>
        <Stack flex={5}>
          <TimeField
            label={`${label} time`}
            value={minutes}
            stepMinutes={isPast ? 1 : undefined}
            onChange={newMinutes => onChange(toInstant(date || today, newMinutes, company))}
          />
        </Stack>
      </Row>
    </Field>
  );
}
