import {useState} from 'react';

import {BottomSheet} from './BottomSheet';
import {DatePicker} from './DatePicker';
import {PickerField} from './SelectField';
import {formatLocalDate} from '../utils/dates';

/** Picks one date, as "YYYY-MM-DD", on a calendar. */
export function DateField({value, onChange, minDate, maxDate, ...fieldProps}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        text={value ? formatLocalDate(value) : undefined}
        icon="calendar-blank-outline"
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <BottomSheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <DatePicker
            from={value || null}
            minDate={minDate}
            maxDate={maxDate}
            onPressDate={date => {
              onChange(date);
              setIsOpen(false);
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}
