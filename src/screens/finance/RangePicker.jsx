import {useState} from 'react';

import {
  BottomSheet,
  Button,
  ChipGroup,
  DateRangePicker,
  RangeStepper,
  SheetButton,
  Text,
  TextButton,
} from '../../components';
import {useToday} from '../../hooks/useFormatters';
import {findRangeUnit, formatRange, getRange, stepRange} from '../../utils/dateRanges';

const UNIT_OPTIONS = [
  {value: 'day', label: 'Day'},
  {value: 'week', label: 'Week'},
  {value: 'month', label: 'Month'},
  {value: 'year', label: 'Year'},
];

function RangeSheet({range, onChange, onClose}) {
  const today = useToday();
  const [customRange, setCustomRange] = useState(null);
  const anchorDate = range.to < today ? range.to : today;

  function applyRange(newRange) {
    onChange(newRange);
    onClose();
  }

  const footer = (
    <Button
      label={customRange ? `Show ${formatRange(customRange)}` : 'Show these days'}
      disabled={customRange === null}
      onPress={() => applyRange(customRange)}
    />
  );
  return (
    <BottomSheet title="Period" footer={footer} onClose={onClose}>
      <ChipGroup
        label="Length"
        layout="stretch"
        options={UNIT_OPTIONS}
        value={customRange ? null : findRangeUnit(range)}
        onChange={unit => applyRange(getRange(unit, anchorDate))}
      />
      <Text variant="caption">Or choose a first and a last day.</Text>
      <DateRangePicker
        initialDate={anchorDate}
        from={customRange?.from ?? null}
        to={customRange?.to}
        onChange={setCustomRange}
      />
    </BottomSheet>
  );
}

export function RangePicker({range, onChange}) {
  const unit = findRangeUnit(range);
  return (
    <RangeStepper
      unit={unit === 'custom' ? 'period' : unit}
      title={formatRange(range)}
      subtitle={
        <SheetButton
          component={TextButton}
          label="Change period"
          renderSheet={closeSheet => <RangeSheet range={range} onChange={onChange} onClose={closeSheet} />}
        />
      }
      onStep={step => onChange(stepRange(range, step))}
    />
  );
}
