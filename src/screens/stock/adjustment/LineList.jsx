import {observer} from 'mobx-react-lite';
import {useFormState, useWatch} from 'react-hook-form';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {calculateLineTotals} from './lineTotals';
import {
  Columns,
  DetailRow,
  Field,
  FormTextField,
  IconButton,
  Row,
  RowGroup,
  Stack,
  Text,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {findProduct} from '../../../services/catalog/catalog';
import {sizes, spacing, useLayout} from '../../../theme';
import {parseAmount, parseQty} from '../../../utils/numberInput';
import {formatCount, formatPlural, joinParts} from '../../../utils/text';
import {AmountField, QtyField} from '../../common/NumberFields';
import {ProductImage} from '../../common/ProductImage';
import {ADJUSTMENT_KINDS} from '../moveKinds';
import {useStockQty} from '../useWarehouses';

const COST_LABEL = 'Cost each';
const COLUMN_WIDTHS = {qty: 76, cost: 140};

/** The cells to the right of a product's name. An absent `qty` or `cost` takes no space. */
function LineCells({qty, cost, action}) {
  const {fontScale} = useWindowDimensions();
  return (
    <>
      {qty && <View style={{width: COLUMN_WIDTHS.qty * fontScale}}>{qty}</View>}
      {cost && <View style={{width: COLUMN_WIDTHS.cost * fontScale}}>{cost}</View>}
      <View style={styles.actionCell}>{action}</View>
    </>
  );
}

function ColumnTitles({kind}) {
  const renderTitle = title => <Text variant="label">{title}</Text>;
  return (
    <Row aria-hidden gap="md" style={styles.row}>
      <Stack flex={1}>{renderTitle('Product')}</Stack>
      <LineCells
        qty={renderTitle(ADJUSTMENT_KINDS[kind].qtyLabel)}
        cost={kind === 'receive' && renderTitle(COST_LABEL)}
      />
    </Row>
  );
}

const LineRow = observer(function LineRow({kind, product, index, adjustment, isTable}) {
  const {form} = adjustment;
  const {hasLargeText} = useLayout();
  const {currencyDigits} = useMembership().company;
  const warehouseId = useWatch({control: form.control, name: 'warehouseId'});
  const errors = useFormState({control: form.control, name: `lines.${index}`}).errors.lines?.[index];
  const stockQty = useStockQty()(product, warehouseId);
  const {qtyLabel} = ADJUSTMENT_KINDS[kind];
  const nextQtyName = index + 1 < adjustment.lines.length ? `lines.${index + 1}.qty` : undefined;
  const fieldProps = {form, isLabelHidden: isTable, isErrorHidden: isTable};

  const qtyField = (
    <FormTextField
      {...fieldProps}
      name={`lines.${index}.qty`}
      nextName={kind === 'receive' ? `lines.${index}.unitCost` : nextQtyName}
      component={QtyField}
      label={qtyLabel}
      aria-label={`${qtyLabel}, ${product.name}`}
      onChange={() => adjustment.recordEntry(product)}
      validate={text => (text ? parseQty(text, {min: kind === 'count' ? 0 : 1}).error : 'Enter how many.')}
    />
  );
  const costField = kind === 'receive' && (
    <FormTextField
      {...fieldProps}
      name={`lines.${index}.unitCost`}
      nextName={nextQtyName}
      component={AmountField}
      label={COST_LABEL}
      aria-label={`${COST_LABEL}, ${product.name}`}
      validate={text => parseAmount(text, currencyDigits).error}
    />
  );
  const removeButton = (
    <IconButton
      icon="trash-can-outline"
      label={`Remove ${product.name}`}
      variant="plain"
      onPress={() => adjustment.removeLine(product)}
    />
  );

  return (
    <Stack gap="md" style={styles.row}>
      <Field error={isTable && (errors?.qty ?? errors?.unitCost)?.message}>
        <Row gap="md">
          {!hasLargeText && <ProductImage product={product} />}
          <Stack flex={1}>
            <Text variant="strong">{product.name}</Text>
            <Text variant="caption">{`${product.sku} · ${formatCount(stockQty)} in stock`}</Text>
          </Stack>
          <LineCells qty={isTable && qtyField} cost={isTable && costField} action={removeButton} />
        </Row>
      </Field>
      {!isTable && (
        <Columns>
          {qtyField}
          {costField}
        </Columns>
      )}
    </Stack>
  );
});

function TotalRow({kind, form}) {
  const {currencyDigits} = useMembership().company;
  const {formatMoney} = useFormatters();
  const lines = useWatch({control: form.control, name: 'lines'});
  const {unitCount, cost} = calculateLineTotals(lines, currencyDigits);
  return (
    <DetailRow
      label="Total"
      value={joinParts([formatPlural(unitCount, 'unit'), kind === 'receive' && formatMoney(cost)])}
    />
  );
}

/** The editable lines of `adjustment`: a table if the fields fit beside the names, or else under each name. */
export function LineList({kind, catalog, adjustment}) {
  const {isCompact, isPhone} = useLayout();
  const isTable = kind === 'receive' ? !isPhone : !isCompact;
  return (
    <RowGroup>
      {isTable && <ColumnTitles kind={kind} />}
      {adjustment.lines.map((line, index) => (
        <LineRow
          key={line.id}
          kind={kind}
          product={findProduct(catalog, line.productId)}
          index={index}
          adjustment={adjustment}
          isTable={isTable}
        />
      ))}
      <TotalRow kind={kind} form={adjustment.form} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.lg, paddingVertical: spacing.md},
  actionCell: {width: sizes.touchTarget, marginLeft: -spacing.sm, marginRight: -spacing.md},
});
