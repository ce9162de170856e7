import {StatusBadge} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {compareAmounts} from '../../../utils/money';

export function DrawerBadge({drawer: {difference}}) {
  const {formatMoney} = useFormatters();
  if (difference === null) {
    return <StatusBadge label="Open" tone="primary" />;
  }
  const amount = formatMoney(difference.replace('-', ''));
  const sign = compareAmounts(difference, 0);
  if (sign === 0) {
    return <StatusBadge label="Balanced" tone="success" />;
  }
  return sign < 0 ? (
    <StatusBadge label={`${amount} short`} tone="danger" />
  ) : (
    <StatusBadge label={`${amount} over`} tone="warning" />
  );
}
