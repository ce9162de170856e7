import {useState} from 'react';

import {TimeGrid} from './TimeGrid';
import {BottomSheet, Button, DateField, Field, PickerField, Row, Stack} from '../../components';
import {useToday} from '../../hooks/useFormatters';
import {useMembership} from '../../hooks/useWorkspace';
import {usePlatform} from '../../platform';
import {useLayout, useTheme} from '../../theme';
import {formatClockTime, getClockMinutes, getLocalDate, toInstant} from '../../utils/dates';

const DEFAULT_CLOCK_MINUTES = 9 * 60;

/** Picks a time of day, as minutes after midnight, with the device's picker or else on a grid. */
export function TimeField({label, value, onChange}) {
  const {TimePicker} = usePlatform();
  const {isDark} = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const pickerProps = {value: value ?? DEFAULT_CLOCK_MINUTES, onChange, onClose: () => setIsOpen(false)};

  function confirmTime() {
    // A picker reports only changes, not the time that it opened on.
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
      {isOpen && !TimePicker && renderSheet(<TimeGrid value={pickerProps.value} onChange={onChange} />)}
    </>
  );
}

/** Picks an instant in the company's time zone: from today on, or with `isPast` until today. */
export function DateTimeField({label, value, onChange, error, hint, isPast = false}) {
  const {company} = useMembership();
  const today = useToday();
  const {isCompact} = useLayout();
  const Container = isCompact ? Stack : Row;
  const date = value && getLocalDate(value, company);
  const minutes = value ? getClockMinutes(value, company) : null;
  return (
    <Field error={error} hint={hint}>
      <Container gap="md" align={isCompact ? 'stretch' : 'flex-end'}>
        <Stack flex={isCompact ? undefined : 6}>
          <DateField
            label={`${label} date`}
            value={date}
            {...(isPast ? {maxDate: today} : {minDate: today})}
            onChange={newDate => onChange(toInstant(newDate, minutes ?? DEFAULT_CLOCK_MINUTES, company))}
          />
        </Stack>
        <Stack flex={isCompact ? undefined : 5}>
          <TimeField
            label={`${label} time`}
            value={minutes}
            onChange={newMinutes => onChange(toInstant(date || today, newMinutes, company))}
          />
        </Stack>
      </Container>
    </Field>
  );
}
