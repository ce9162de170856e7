import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';

import {
  Columns,
  Field,
  FormField,
  FormSheet,
  FormTextField,
  requireText,
  SegmentedControl,
  SelectField,
  showToast,
  SwitchField,
} from '../../../components';
import {useFormSubmit} from '../../../hooks/useFormSubmit';
import {useCatalog} from '../../../hooks/useWorkspace';
import {
  assignTaxRate,
  createTaxRate,
  updateTaxRate,
  useTaxRateMutation,
} from '../../../services/api/taxRates';
import {listCategories} from '../../../services/catalog/catalog';
import {parseTaxPercent} from '../../../utils/tax';
import {formatPlural} from '../../../utils/text';
import {OfflineNotice} from '../../common/ConnectionBanner';

const MODE_OPTIONS = [
  {value: 'added', label: 'Added to prices'},
  {value: 'included', label: 'Included in prices'},
];
// The values of the field `category`, besides a category's name.
const ALL_PRODUCTS = null;
const NO_PRODUCTS = '';

async function saveTaxRate(http, {isNew, category, ...taxRate}) {
  if (isNew) {
    await createTaxRate(http, taxRate);
  }
  // If an earlier attempt created the rate and its answer was lost, this applies the edits since.
  const savedRate = await updateTaxRate(http, taxRate);
  return category === NO_PRODUCTS ? savedRate : assignTaxRate(http, {id: taxRate.id, category});
}

/** Edits `taxRate`, or else adds one. The company's first rate applies to everything by default. */
export function TaxRateSheet({taxRate, isFirst = false, onClose}) {
  const [id] = useState(() => taxRate?.id ?? createUuid());
  const categories = listCategories(useCatalog().data?.products ?? []);
  const save = useTaxRateMutation(saveTaxRate);
  const form = useForm({
    defaultValues: {
      name: taxRate?.name ?? '',
      percent: taxRate ? String(Number(taxRate.percent)) : '',
      mode: taxRate?.isIncluded ? 'included' : 'added',
      isDefault: taxRate?.isDefault ?? isFirst,
      category: isFirst ? ALL_PRODUCTS : NO_PRODUCTS,
    },
  });
  const isIncluded = useWatch({control: form.control, name: 'mode'}) === 'included';
  const submission = useFormSubmit(form, async ({name, percent, isDefault, category}) => {
    const {productCount} = await save.mutateAsync({
      id,
      isNew: !taxRate,
      name,
      percent: parseTaxPercent(percent).value,
      isIncluded,
      isDefault,
      category,
    });
    onClose();
    showToast(`Tax rate saved for ${formatPlural(productCount, 'product')}`);
  });
  const productOptions = [
    {value: NO_PRODUCTS, label: 'No other products'},
    {value: ALL_PRODUCTS, label: 'All products'},
    ...categories.map(name => ({value: name, label: name})),
  ];

  return (
    <FormSheet
      title={taxRate ? 'Edit tax rate' : 'New tax rate'}
      form={form}
      submission={submission}
      submitLabel="Save tax rate"
      onClose={onClose}>
      <OfflineNotice activity="Changing tax" />
      <Columns>
        <FormTextField
          form={form}
          name="name"
          label="Name on receipts"
          placeholder="Sales tax"
          maxLength={120}
          nextName="percent"
          validate={requireText('Enter a name.')}
        />
        <FormTextField
          form={form}
          name="percent"
          label="Percent"
          inputMode="decimal"
          maxLength={8}
          validate={text => parseTaxPercent(text).error}
        />
      </Columns>
      <Field
        hint={
          isIncluded ? 'Customers pay the price on the shelf.' : 'Customers pay the tax on top of the price.'
        }>
        <FormField
          form={form}
          name="mode"
          component={SegmentedControl}
          label="How it’s charged"
          options={MODE_OPTIONS}
        />
      </Field>
      <FormField
        form={form}
        name="category"
        component={SelectField}
        label="Give this rate to"
        hint="It replaces the rate that they have. Past sales don’t change."
        options={productOptions}
      />
      <FormField form={form} name="isDefault" component={SwitchField} label="Use for new products" />
    </FormSheet>
  );
}
