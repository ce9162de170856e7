import {validateEnd, validatePrice} from './useDraft';
import {ChipGroup, Columns, FormField, FormTextField, Notice, SelectField} from '../../../../components';
import {useFormatters} from '../../../../hooks/useFormatters';
import {useMembership} from '../../../../hooks/useWorkspace';
import {compareAmounts, isPositive, subtractAmounts, takePercent} from '../../../../utils/money';
import {formatAmountInput, parseQty} from '../../../../utils/numberInput';
import {formatCount} from '../../../../utils/text';
import {DateTimeField} from '../../../common/DateTimeField';
import {buildEntityOptions} from '../../../common/labels';
import {AmountField, QtyField} from '../../../common/NumberFields';

const PERCENTS_OFF = [10, 20, 30, 50];

/** The margin of the saved `activity`. While an edit is unsaved, no figure is shown. */
export function MarginNotice({activity: {unitMargin, unitCost, marginPercent}, isCurrent}) {
  const {formatMoney} = useFormatters();
  if (unitMargin === null) {
    return null;
  }
  if (!isCurrent) {
    return <Notice tone="neutral" icon="calculator-variant-outline" message="Working out your margin…" />;
  }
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

export function StockNotice({activity: {cap, stockCoverage}}) {
  if (stockCoverage === null || cap === null || cap <= stockCoverage) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={`Your stock covers only ${formatCount(stockCoverage)}.`}
      detail="Orders up to the cap are accepted even when stock has run out."
    />
  );
}

export function TermsStep({activity, draft: {form, request, isSaved}}) {
  const {company, stores} = useMembership();
  const {currencyDigits} = company;
  const {listPrice, stockCoverage} = activity;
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
        validate={text => (text ? validatePrice(text, currencyDigits) : undefined)}
      />
      {isPositive(listPrice) && (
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
      <MarginNotice activity={activity} isCurrent={isSaved} />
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
      <StockNotice activity={activity} />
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
