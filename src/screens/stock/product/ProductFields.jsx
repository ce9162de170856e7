import {useWatch} from 'react-hook-form';

import {TaxRateField, useFormTaxRate} from './TaxRateField';
import {
  Card,
  Columns,
  FormField,
  FormTextField,
  IconButton,
  Notice,
  requireText,
  SelectField,
  SwitchField,
} from '../../../components';
import {useMembership} from '../../../hooks/useWorkspace';
import {compareAmounts} from '../../../utils/money';
import {parseAmount, parseQty} from '../../../utils/numberInput';
import {buildEntityOptions} from '../../common/labels';
import {AmountField, QtyField} from '../../common/NumberFields';
import {PermissionNotice} from '../../common/PermissionNotice';
import {CameraScanModal} from '../../common/scanning/CameraScanModal';
import {useCameraScanner} from '../../common/scanning/useCameraScanner';
import {SuggestionField} from '../../common/SuggestionField';
import {useOwnWarehouses} from '../useWarehouses';
import {calculateNetPrice, describeMargin} from './productFormValues';

const MAX_CATEGORY_SUGGESTIONS = 12;
const CODE_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: 64,
};

function validateOptionalQty(text) {
  return parseQty(text || '0', {min: 0}).error;
}

function MarginNotice({form}) {
  const {company} = useMembership();
  const {taxRate} = useFormTaxRate(form);
  const texts = useWatch({control: form.control, name: ['price', 'cost']});
  const [price, cost] = texts.map(text => parseAmount(text, company.currencyDigits).value);
  if (price === undefined || cost === undefined) {
    return null;
  }
  return compareAmounts(calculateNetPrice(price, taxRate, company.currencyDigits), cost) < 0 ? (
    <Notice
      tone="warning"
      message={`The price ${taxRate?.isIncluded ? 'without tax ' : ''}is below the cost.`}
    />
  ) : (
    <Notice
      tone="success"
      icon="trending-up"
      message={`You keep ${describeMargin({price, cost, taxRate}, company)} of each sale.`}
    />
  );
}

export function BasicFields({form, categories}) {
  const {currencyDigits} = useMembership().company;
  return (
    <Card gap="lg">
      <FormTextField
        form={form}
        name="name"
        nextName="price"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        maxLength={120}
        validate={requireText('Enter a name.')}
      />
      <Columns>
        <FormTextField
          form={form}
          name="price"
          nextName="cost"
          component={AmountField}
          label="Price"
          validate={text => parseAmount(text, currencyDigits).error}
        />
        <FormTextField
          form={form}
          name="cost"
          nextName="category"
          component={AmountField}
          label="Cost"
          validate={text => parseAmount(text || '0', currencyDigits).error}
        />
      </Columns>
      <TaxRateField form={form} />
      <MarginNotice form={form} />
      <SuggestionField
        form={form}
        name="category"
        label="Category"
        placeholder="Optional"
        maxLength={120}
        enterKeyHint="done"
        suggestions={categories.slice(0, MAX_CATEGORY_SUGGESTIONS)}
      />
    </Card>
  );
}

function describeTracking(trackStock, hasChanged) {
  if (!hasChanged) {
    return 'Turn this off for things made to order.';
  }
  return trackStock
    ? 'Count it after saving. What sold while it wasn’t tracked hasn’t come off the stock.'
    : 'Sales will no longer come off its stock, and it leaves the stock value.';
}

export function StockFields({form, isNewProduct}) {
  const warehouses = useOwnWarehouses();
  const [trackStock, openingQty] = useWatch({control: form.control, name: ['trackStock', 'openingQty']});
  const qtyProps = {form, component: QtyField, placeholder: '0', validate: validateOptionalQty};
  return (
    <Card gap="lg">
      <FormField
        form={form}
        name="trackStock"
        component={SwitchField}
        label="Track stock"
        hint={describeTracking(
          trackStock,
          !isNewProduct && trackStock !== form.formState.defaultValues.trackStock,
        )}
      />
      {trackStock && (
        <Columns>
          {isNewProduct && (
            <FormTextField name="openingQty" nextName="lowStockAt" label="In stock now" {...qtyProps} />
          )}
          <FormTextField name="lowStockAt" nextName="sku" label="Low-stock alert at" {...qtyProps} />
        </Columns>
      )}
      {trackStock && Boolean(openingQty) && warehouses.length > 1 && (
        <FormField
          form={form}
          name="warehouseId"
          component={SelectField}
          label="Warehouse"
          options={buildEntityOptions(warehouses)}
        />
      )}
    </Card>
  );
}

export function CodeFields({form, isNewProduct}) {
  const camera = useCameraScanner();

  function handleScan(code) {
    form.setValue('barcode', code, {shouldDirty: true, shouldValidate: true});
    camera.closeScanner();
  }

  return (
    <Card gap="lg">
      <FormTextField
        form={form}
        name="sku"
        nextName="barcode"
        label="SKU"
        placeholder={isNewProduct ? 'Made for you if left empty' : ''}
        {...CODE_INPUT_PROPS}
      />
      <FormTextField
        form={form}
        name="barcode"
        label="Barcode"
        placeholder="Type or scan"
        enterKeyHint="done"
        selectTextOnFocus
        accessory={
          camera.isSupported && (
            <IconButton
              icon="barcode-scan"
              label="Scan the barcode"
              variant="plain"
              onPress={camera.openScanner}
            />
          )
        }
        {...CODE_INPUT_PROPS}
      />
      {camera.isDenied && <PermissionNotice resource="camera" alternative="type the barcode" />}
      {camera.isOpen && <CameraScanModal onScan={handleScan} onClose={camera.closeScanner} />}
    </Card>
  );
}
