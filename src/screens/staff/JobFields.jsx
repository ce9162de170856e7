import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {formatWeekday, ISO_WEEKDAYS, validateFactor} from './jobTerms';
import {Columns, Field, FormField, FormTextField, Row, SegmentedControl, SelectField} from '../../components';
import {useMembership} from '../../hooks/useWorkspace';
import {useLayout} from '../../theme';
import {parseAmount, parsePositiveAmount, parseQty} from '../../utils/numberInput';
import {ChoiceCell} from '../common/ChoiceCell';
import {STAFF_ROLE_OPTIONS} from '../common/hiringLabels';
import {buildEntityOptions} from '../common/labels';
import {AmountField, QtyField} from '../common/NumberFields';

const PAY_KIND_OPTIONS = [
  {value: 'hourly', label: 'By the hour'},
  {value: 'monthly', label: 'Monthly salary'},
];

function WeekdayField({value, onChange, error}) {
  const {isCompact} = useLayout();
  const toggleWeekday = toggled =>
    onChange(ISO_WEEKDAYS.filter(weekday => value.includes(weekday) !== (weekday === toggled)));
  return (
    <Field label="Work days" error={error}>
      <Row gap="xs" canWrap>
        {ISO_WEEKDAYS.map(weekday => (
          <ChoiceCell
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            aria-label={formatWeekday(weekday, 'weekday')}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={isCompact ? styles.compactWeekday : styles.weekday}
          />
        ))}
      </Row>
    </Field>
  );
}

/** The fields `role` and `storeId` of `form`. */
export function PositionFields({form}) {
  const {stores} = useMembership();
  return (
    <Columns>
      <FormField form={form} name="role" component={SelectField} label="Role" options={STAFF_ROLE_OPTIONS} />
      <FormField
        form={form}
        name="storeId"
        component={SelectField}
        label="Store"
        options={buildEntityOptions(stores)}
      />
    </Columns>
  );
}

/** The fields `workWeekdays` and `annualLeaveDays` of `form`. */
export function WorkingTimeFields({form}) {
  return (
    <>
      <FormField
        form={form}
        name="workWeekdays"
        component={WeekdayField}
        validate={weekdays => (weekdays.length > 0 ? undefined : 'Choose at least one day.')}
      />
      <FormTextField
        form={form}
        name="annualLeaveDays"
        component={QtyField}
        label="Annual leave, in days"
        placeholder="0"
        enterKeyHint="done"
        validate={text => parseQty(text || '0', {min: 0}).error}
      />
    </>
  );
}

/** The fields of `buildPayValues` in `form`. */
export function PayFields({form}) {
  const {currencyDigits} = useMembership().company;
  const isSalaried = useWatch({control: form.control, name: 'payKind'}) === 'monthly';
  const amountProps = {form, component: AmountField};
  const factorProps = {
    form,
    inputMode: 'decimal',
    maxLength: 5,
    selectTextOnFocus: true,
    validate: validateFactor,
  };

  function changePayKind(payKind) {
    form.setValue('payKind', payKind, {shouldDirty: true});
    // Beside a salary, the hourly rate is optional.
    form.clearErrors('hourlyRate');
  }

  function validateHourlyRate(text) {
    if (text.trim() !== '') {
      return parseAmount(text, currencyDigits).error;
    }
    return isSalaried ? undefined : 'Enter the rate, or 0 for no pay.';
  }

  return (
    <>
      <Field label="Kind of pay">
        <FormField
          form={form}
          name="payKind"
          component={SegmentedControl}
          label="Kind of pay"
          options={PAY_KIND_OPTIONS}
          onChange={changePayKind}
        />
      </Field>
      {isSalaried && (
        <FormTextField
          name="monthlySalary"
          nextName="hourlyRate"
          label="Salary a month"
          hint="Overtime is paid only if you also set an hourly rate."
          {...amountProps}
          validate={text => parsePositiveAmount(text, currencyDigits).error}
        />
      )}
      <Columns>
        <FormTextField
          name="hourlyRate"
          nextName="overtimeMultiplier"
          label="Hourly rate"
          {...amountProps}
          validate={validateHourlyRate}
        />
        <FormTextField name="overtimeMultiplier" label="Overtime multiplier" prefix="×" {...factorProps} />
      </Columns>
      {!isSalaried && (
        <FormTextField name="paidLeaveHoursPerDay" label="Hours paid for a day of leave" {...factorProps} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weekday: {flexGrow: 1, flexBasis: 42},
  // Four to a row.
  compactWeekday: {flexBasis: '23.5%'},
});
