import {validateEnd} from './useDraft';
import {ChipGroup, Columns, FormField, FormTextField, Notice, SelectField} from '../../../../components';
import {useFormatters} from '../../../../hooks/useFormatters';
import {useMembership} from '../../../../hooks/useWorkspace';
import {compareAmounts, isPositive, subtractAmounts, takePercent} from '../../../../utils/money';
import {formatAmountInput, parsePositiveAmount, parseQty} from '../../../../utils/numberInput';
import {formatCount, formatPlural} from '../../../../utils/text';
import {DateTimeField} from '../../../common/DateTimeField';
import {buildEntityOptions} from '../../../common/labels';
import {AmountField, QtyField} from '../../../common/NumberFields';

const PERCENTS_OFF = [10, 20, 30];

export function MarginNotice({draft: {request, figures}}) {
  const {formatMoney} = useFormatters();
  if (request.price === null || request.items.length === 0) {
    return null;
  }
  if (figures.margin === null) {
    return (
      <Notice
        tone="neutral"
        icon="calculator-variant-outline"
        message="Your margin shows once this is saved."
      />
    );
  }
  const {unitMargin, unitCost, marginPercent} = figures.margin;
  return compareAmounts(unitMargin, 0) < 0 ? (
    <Notice tone="warning" message={`The price is below your cost of ${formatMoney(unitCost)}.`} />
  ) : (
    <Notice
      tone="success"
      icon="trending-up"
      message={`You keep ${formatMoney(unitMargin)} an order after cost (${marginPercent}%).`}
    />
  );
}

export function StockNotice({draft}) {
  const {cap} = draft.request;
  const {stockCoverage} = draft.figures;
  if (stockCoverage === null || cap === null || cap <= stockCoverage) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={
        stockCoverage === 0
          ? 'Your stock doesn’t cover a single order.'
          : `Your stock covers only ${formatPlural(stockCoverage, 'order')}.`
      }
      detail="Orders up to the cap are accepted even when stock has run out."
    />
  );
}

export function TermsStep({draft}) {
  const {form, request} = draft;
  const {company, stores} = useMembership();
  const {currencyDigits} = company;
  const {listPrice, stockCoverage} = draft.figures;
  const reducePrice = percent => subtractAmounts(listPrice, takePercent(listPrice, percent, currencyDigits));
  const rangeError = validateEnd(form.getValues('end'), request);

  return (
    <>
      <FormTextField
        form={form}
        name="price"
        nextName="cap"
        component={AmountField}
        label="Activity price"
        validate={text => (text ? parsePositiveAmount(text, currencyDigits).error : undefined)}
      />
      {listPrice !== null && isPositive(listPrice) && (
        <ChipGroup
          label="Off the list price"
          layout="stretch"
          options={PERCENTS_OFF.map(percent => ({value: percent, label: `${percent}% off`}))}
          value={PERCENTS_OFF.find(percent => reducePrice(percent) === request.price)}
          onChange={percent =>
            form.setValue('price', formatAmountInput(reducePrice(percent), currencyDigits), {
              shouldValidate: true,
            })
          }
        />
      )}
      <MarginNotice draft={draft} />
      <Columns>
        <FormTextField
          form={form}
          name="cap"
          component={QtyField}
          label="Quantity cap"
          hint={stockCoverage !== null && `Stock covers ${formatCount(stockCoverage)}`}
          enterKeyHint="done"
          validate={text => (text ? parseQty(text).error : undefined)}
        />
        {stores.length > 1 && (
          <FormField
            form={form}
            name="storeId"
            component={SelectField}
            label="Sell from"
            options={buildEntityOptions(stores)}
          />
        )}
      </Columns>
      <StockNotice draft={draft} />
      <FormField form={form} name="start" component={DateTimeField} label="Start" />
      <FormField
        form={form}
        name="end"
        component={DateTimeField}
        label="End"
        hint="In your company’s time zone."
        {...(rangeError && {error: rangeError})}
      />
    </>
  );
}
