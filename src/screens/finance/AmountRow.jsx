import {ListRow} from '../../components';
import {useLayout} from '../../theme';

/** A ListRow that ends with the element `amount`. On a compact screen, that goes under the texts instead. */
export function AmountRow({amount, ...rowProps}) {
  return useLayout().isCompact ? (
    <ListRow {...rowProps}>{amount}</ListRow>
  ) : (
    <ListRow trailing={amount} {...rowProps} />
  );
}
