import {useState} from 'react';

import {CHOICE_FILTERS, listDatePresets, NO_FILTERS} from './saleFilters';
import {
  BottomSheet,
  Button,
  ChipGroup,
  Columns,
  DateRangePicker,
  Field,
  SelectField,
  SwitchField,
} from '../../../components';
import {useToday} from '../../../hooks/useFormatters';
import {usePermission} from '../../../hooks/useWorkspace';
import {useCashiers} from '../../../services/api/sales';
import {formatDateRange} from '../../../utils/dates';

const CUSTOM_DATES = 'Pick dates';

function buildChoiceOptions(labelsByValue) {
  return [
    {value: null, label: 'Any'},
    ...Object.entries(labelsByValue).map(([value, label]) => ({value, label})),
  ];
}

function DateFilter({from, to, onChange}) {
  const today = useToday();
  const presets = listDatePresets(today);
  const [choice, setChoice] = useState(
    () => presets.find(preset => preset.from === from && preset.to === to)?.label ?? CUSTOM_DATES,
  );

  function handleChoice(label) {
    const preset = presets.find(other => other.label === label);
    setChoice(label);
    if (preset) {
      onChange({from: preset.from, to: preset.to});
    }
  }

  return (
    <Field label="Date" hint={from && formatDateRange(from, to)}>
      <ChipGroup
        label="Date"
        options={[...presets.map(preset => preset.label), CUSTOM_DATES].map(label => ({value: label, label}))}
        value={choice}
        onChange={handleChoice}
      />
      {choice === CUSTOM_DATES && <DateRangePicker from={from} to={to} maxDate={today} onChange={onChange} />}
    </Field>
  );
}

export function FilterSheet({filters, onApply, onClose}) {
  const canSeeFlags = usePermission('void_sales');
  const cashiersQuery = useCashiers();
  const [draft, setDraft] = useState(filters);
  const updateDraft = changes => setDraft({...draft, ...changes});
  const cashierOptions = (cashiersQuery.data ?? []).map(({id, fullName}) => ({value: id, label: fullName}));

  function applyFilters(newFilters) {
    onApply(newFilters);
    onClose();
  }

  const footer = (
    <Columns>
      <Button label="Reset" variant="secondary" onPress={() => applyFilters(NO_FILTERS)} />
      <Button label="Show sales" onPress={() => applyFilters(draft)} />
    </Columns>
  );

  return (
    <BottomSheet title="Filter sales" footer={footer} onClose={onClose}>
      <DateFilter from={draft.from} to={draft.to} onChange={updateDraft} />
      {CHOICE_FILTERS.map(({name, label, labelsByValue}) => (
        <Field key={name} label={label}>
          <ChipGroup
            label={label}
            options={buildChoiceOptions(labelsByValue)}
            value={draft[name]}
            onChange={value => updateDraft({[name]: value})}
          />
        </Field>
      ))}
      <SelectField
        label="Cashier"
        options={[{value: null, label: 'Anyone'}, ...cashierOptions]}
        value={draft.cashierId}
        error={cashiersQuery.error?.message}
        onChange={cashierId => updateDraft({cashierId})}
      />
      {canSeeFlags && (
        <SwitchField
          label="Flagged only"
          hint="Sold offline at a different price or tax, or synced by someone else."
          value={draft.isFlagged}
          onChange={isFlagged => updateDraft({isFlagged})}
        />
      )}
    </BottomSheet>
  );
}
