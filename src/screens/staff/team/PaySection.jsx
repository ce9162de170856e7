import {useForm} from 'react-hook-form';

import {
  ActionSheet,
  DateField,
  FormField,
  FormSheet,
  IconButton,
  IconTile,
  ListRow,
  RowGroup,
  Section,
  SheetButton,
  showToast,
  TextButton,
} from '../../../components';
import {useFormatters, useToday} from '../../../hooks/useFormatters';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useMembership, usePermission} from '../../../hooks/useWorkspace';
import {deletePayRate, setPayRate, useTeamMutation} from '../../../services/api/employees';
import {formatLocalDate} from '../../../utils/dates';
import {formatCount} from '../../../utils/text';
import {OfflineNotice} from '../../common/ConnectionBanner';
import {PayFields} from '../JobFields';
import {buildPayTerms, buildPayValues, describePay} from '../jobTerms';

function PayRateSheet({employee, onClose}) {
  const {currencyDigits} = useMembership().company;
  const savePayRate = useTeamMutation(setPayRate);
  const currentRate = employee.payRates.find(rate => rate.isCurrent);
  const form = useForm({
    defaultValues: {effectiveFrom: useToday(), ...buildPayValues(currentRate, currencyDigits)},
  });
  const submission = useFormSubmit(form, async values => {
    await savePayRate.mutateAsync({
      employeeId: employee.id,
      effectiveFrom: values.effectiveFrom,
      ...buildPayTerms(values, currencyDigits),
    });
    onClose();
    showToast('Pay saved');
  });
  return (
    <FormSheet title="Change pay" form={form} submission={submission} onClose={onClose}>
      <OfflineNotice activity="Changing pay" />
      <PayFields form={form} />
      <FormField
        form={form}
        name="effectiveFrom"
        component={DateField}
        label="From"
        hint={
          employee.payRates.length > 0
            ? 'Days before this keep the pay they had.'
            : 'The first pay also covers any earlier days.'
        }
      />
    </FormSheet>
  );
}

function RemoveRateSheet({rate, fallbackRate, onClose}) {
  const {formatMoney} = useFormatters();
  const removeRate = useTeamMutation(deletePayRate);
  return (
    <ActionSheet
      title="Remove this pay change?"
      message={`${describePay(fallbackRate, formatMoney)} will apply from ${formatLocalDate(rate.effectiveFrom)} instead.`}
      confirmLabel="Remove"
      onConfirm={() => removeRate.mutateAsync({payRateId: rate.id})}
      onClose={onClose}
    />
  );
}

/** `fallbackRate` is the rate that would cover the days of `rate` after its removal. */
function PayRateRow({rate, fallbackRate, canRemove}) {
  const {formatMoney} = useFormatters();
  const startDate = formatLocalDate(rate.effectiveFrom);
  const overtime =
    rate.hourlyRate &&
    `Overtime at ${formatCount(Number(rate.overtimeMultiplier))} × ${formatMoney(rate.hourlyRate)}`;
  return (
    <ListRow
      leading={<IconTile icon="cash" tone={rate.isCurrent ? 'success' : 'neutral'} />}
      title={describePay(rate, formatMoney)}
      subtitle={[rate.isCurrent ? `Current, from ${startDate}` : `From ${startDate}`, overtime]
        .filter(Boolean)
        .join('\n')}
      trailing={
        canRemove && (
          <SheetButton
            component={IconButton}
            icon="trash-can-outline"
            variant="plain"
            label={`Remove the pay from ${startDate}`}
            renderSheet={closeSheet => (
              <RemoveRateSheet rate={rate} fallbackRate={fallbackRate} onClose={closeSheet} />
            )}
          />
        )
      }
    />
  );
}

export function PaySection({employee}) {
  const canChange = usePermission('manage_staff');
  const {payRates} = employee;
  const changeButton = canChange && (
    <SheetButton
      component={TextButton}
      label="Change pay"
      renderSheet={closeSheet => <PayRateSheet employee={employee} onClose={closeSheet} />}
    />
  );
  return (
    <Section title="Pay" action={changeButton}>
      <RowGroup>
        {payRates.length === 0 && (
          <ListRow leading={<IconTile icon="cash" tone="neutral" />} title="No pay" />
        )}
        {payRates.map((rate, index) => (
          <PayRateRow
            key={rate.id}
            rate={rate}
            fallbackRate={payRates[index + 1] ?? payRates[index - 1]}
            canRemove={canChange && payRates.length > 1}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
