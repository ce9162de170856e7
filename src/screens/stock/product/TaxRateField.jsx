import {useWatch} from 'react-hook-form';

import {SelectField} from '../../../components';
import {useTaxRates} from '../../../services/api/taxRates';
import {formatTaxRate} from '../../../utils/tax';

/** Return the company's `rates` and the form's `taxRate`. Without a choice, a new product has the default. */
export function useFormTaxRate(form) {
  const rates = useTaxRates().data ?? [];
  const taxRateId = useWatch({control: form.control, name: 'taxRateId'});
  return {
    rates,
    taxRate: rates.find(rate => (taxRateId === undefined ? rate.isDefault : rate.id === taxRateId)),
  };
}

/** Renders nothing while the company has no tax rates. */
export function TaxRateField({form}) {
  const {rates, taxRate} = useFormTaxRate(form);
  const options = [
    {value: null, label: 'No tax'},
    ...rates.map(rate => ({
      value: rate.id,
      label: `${formatTaxRate(rate)}, ${rate.isIncluded ? 'included' : 'added'}`,
    })),
  ];
  return (
    rates.length > 0 && (
      <SelectField
        label="Tax"
        options={options}
        value={taxRate?.id ?? null}
        onChange={id => form.setValue('taxRateId', id, {shouldDirty: true})}
      />
    )
  );
}
