import {ChoiceCell} from './ChoiceCell';
import {Field, RangeStepper, Row} from '../../components';
import {useLayout} from '../../theme';
import {formatClockTime, formatHour} from '../../utils/dates';

const MINUTES_PER_DAY = 24 * 60;
const HOURS = Array.from({length: 24}, (_, index) => index);
const MINUTES = Array.from({length: 12}, (_, index) => index * 5);

function formatMinute(minute) {
  return `:${String(minute).padStart(2, '0')}`;
}

function NumberGrid({label, numbers, formatNumber, value, onChange}) {
  // Six to a row, or four with large text.
  const cellStyle = {flexGrow: 1, flexBasis: useLayout().hasLargeText ? '22%' : '15%'};
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} gap="xs" canWrap>
        {numbers.map(number => (
          <ChoiceCell
            key={number}
            role="radio"
            label={formatNumber(number)}
            isSelected={number === value}
            onPress={() => onChange(number)}
            style={cellStyle}
          />
        ))}
      </Row>
    </Field>
  );
}

/** Picks a time of day, as minutes after midnight, on a device that has no picker of its own. */
export function TimeGrid({value, onChange}) {
  const [hour, minute] = [Math.floor(value / 60), value % 60];
  return (
    <>
      <RangeStepper
        unit="minute"
        title={formatClockTime(value)}
        onStep={step => onChange((value + step + MINUTES_PER_DAY) % MINUTES_PER_DAY)}
      />
      <NumberGrid
        label="Hour"
        numbers={HOURS}
        formatNumber={formatHour}
        value={hour}
        onChange={newHour => onChange(newHour * 60 + minute)}
      />
      <NumberGrid
        label="Minute"
        numbers={MINUTES}
        formatNumber={formatMinute}
        value={minute}
        onChange={newMinute => onChange(hour * 60 + newMinute)}
      />
    </>
  );
}
