import {ConfirmSheet, ListRow, Notice, RowGroup, StatusBadge} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {findProduct} from '../../../services/catalog/catalog';
import {isPositive, multiplyAmount, negateAmount, sumAmounts} from '../../../utils/money';
import {parseQty} from '../../../utils/numberInput';
import {formatCount, formatPlural, formatSignedCount} from '../../../utils/text';

/** Shows how a count's `values` differ from the levels at the time of counting, before it is saved. */
export function CountReviewSheet({values, catalog, submission, onClose}) {
  const {formatMoney} = useFormatters();
  const differences = values.lines
    .map(line => {
      const countedQty = parseQty(line.qty, {min: 0}).value;
      const expectedQty = line.entry.expectedQtys[values.warehouseId] ?? 0;
      return {
        product: findProduct(catalog, line.productId),
        countedQty,
        expectedQty,
        delta: countedQty - expectedQty,
      };
    })
    .filter(({delta}) => delta !== 0);
  const valueChange = sumAmounts(differences.map(({product, delta}) => multiplyAmount(product.cost, delta)));
  const valueText = isPositive(valueChange)
    ? `a gain of ${formatMoney(valueChange)}`
    : `a loss of ${formatMoney(negateAmount(valueChange))}`;

  return (
    <ConfirmSheet
      title="Review count"
      confirmLabel="Save count"
      cancelLabel="Keep counting"
      variant="primary"
      isLoading={submission.isSubmitting}
      onConfirm={submission.submitForm}
      onClose={onClose}>
      {differences.length === 0 ? (
        <Notice tone="success" message="Everything you counted matches." />
      ) : (
        <>
          <Notice
            tone="warning"
            message={`${formatPlural(differences.length, 'difference')} in ${formatPlural(values.lines.length, 'product')}`}
            detail={`That’s ${valueText} at cost. Sales made since you counted still come off the stock.`}
          />
          <RowGroup>
            {differences.map(({product, countedQty, expectedQty, delta}) => (
              <ListRow
                key={product.id}
                title={product.name}
                subtitle={`Expected ${formatCount(expectedQty)} · counted ${formatCount(countedQty)}`}
                trailing={
                  <StatusBadge label={formatSignedCount(delta)} tone={delta > 0 ? 'success' : 'danger'} />
                }
              />
            ))}
          </RowGroup>
        </>
      )}
    </ConfirmSheet>
  );
}
