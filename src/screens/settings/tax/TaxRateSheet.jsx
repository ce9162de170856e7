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
import {createTaxRate, updateTaxRate, useTaxRateMutation} from '../../../services/api/taxRates';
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

async function saveTaxRate(http, {isNew, isRetry, category, ...terms}) {
  const taxRate = {...terms, assignment: category === NO_PRODUCTS ? null : {category}};
  const createdRate = isNew && (await createTaxRate(http, taxRate));
  // For a repeated id the server returns the first attempt's rate, without any edits made since.
  return isNew && !isRetry ? createdRate : updateTaxRate(http, taxRate);
}

/** The first rate applies to everything. A later one is charged in the same way as the company's main rate. */
function buildNewRateValues(existingRates) {
  const mainRate = existingRates.find(rate => rate.isDefault) ?? existingRates[0];
  return {
    name: '',
    percent: '',
    mode: mainRate?.isIncluded ? 'included' : 'added',
    isDefault: !mainRate,
    category: mainRate ? NO_PRODUCTS : ALL_PRODUCTS,
  };
}

function buildRateValues({name, percent, isIncluded, isDefault}) {
  return {
    name,
    percent: String(Number(percent)),
    mode: isIncluded ? 'included' : 'added',
    isDefault,
    category: NO_PRODUCTS,
  };
}

/** Edits `taxRate`, or else adds one to `existingRates`. */
export function TaxRateSheet({taxRate, existingRates, onClose}) {
  const [id] = useState(() => taxRate?.id ?? createUuid());
  // Another choice of products would not undo an assignment that was applied without a response.
  const [isAssignmentUnconfirmed, setIsAssignmentUnconfirmed] = useState(false);
  const categories = listCategories(useCatalog().data?.products ?? []);
  const save = useTaxRateMutation(saveTaxRate);
  const form = useForm({
    defaultValues: taxRate ? buildRateValues(taxRate) : buildNewRateValues(existingRates),
  });
  const {mode, category} = useWatch({control: form.control});
  const isIncluded = mode === 'included';

  function handleSaveError(error) {
    if (!error.isRefusal && category !== NO_PRODUCTS) {
      setIsAssignmentUnconfirmed(true);
    }
  }

  const submission = useFormSubmit(form, async ({name, percent, isDefault}) => {
    const terms = {id, name, percent: parseTaxPercent(percent).value, isIncluded, isDefault};
    const {productCount} = await save.mutateAsync(
      {...terms, category, isNew: !taxRate, isRetry: save.isError},
      {onError: handleSaveError},
    );
    onClose();
    showToast(
      productCount > 0 ? `Tax rate saved for ${formatPlural(productCount, 'product')}` : 'Tax rate saved',
    );
  });
  const productOptions = [
    {value: NO_PRODUCTS, label: taxRate ? 'No other products' : 'None for now'},
    {value: ALL_PRODUCTS, label: 'All products'},
    ...categories.map(name => ({value: name, label: name})),
  ].filter(option => !isAssignmentUnconfirmed || option.value === category);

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
        hint={
          isAssignmentUnconfirmed
            ? 'Your first try may have reached them. Save again to be sure.'
            : 'It replaces the rate that they have. Past sales don’t change.'
        }
        options={productOptions}
      />
      <FormField form={form} name="isDefault" component={SwitchField} label="Use for new products" />
    </FormSheet>
  );
}
