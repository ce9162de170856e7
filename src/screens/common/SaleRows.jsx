import {StyleSheet} from 'react-native';

import {PAYMENT_METHODS} from './labels';
import {IconTile, ListRow, Stack, StatusBadge, Text} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useMembership, usePermission} from '../../hooks/useWorkspace';
import {summarizeLines} from '../../utils/receipt';
import {listRefundableQtys} from '../../utils/refunds';

const STATUS_BADGES = {
  voided: {label: 'Voided', tone: 'danger'},
  pending: {label: 'Pending sync', tone: 'warning'},
  refused: {label: 'Needs attention', tone: 'danger'},
};

/** The badge of a sale that is not simply completed, or else `fallback`. */
export function SaleStatusBadge({sale, fallback = null}) {
  const isFlagged = usePermission('void_sales') && Boolean(sale.hasPriceMismatch || sale.senderName);
  if (sale.status !== 'completed') {
    return <StatusBadge {...STATUS_BADGES[sale.status]} />;
  }
  if (sale.refunds?.length > 0) {
    return (
      <StatusBadge
        label={listRefundableQtys(sale).some(qty => qty > 0) ? 'Part refunded' : 'Refunded'}
        tone="rose"
      />
    );
  }
  return isFlagged ? <StatusBadge label="Flagged" tone="indigo" icon="flag-outline" /> : fallback;
}

function SaleTotal({sale}) {
  const {formatMoney} = useFormatters();
  const isVoided = sale.status === 'voided';
  return (
    <Text
      variant="strong"
      color={isVoided ? 'textMuted' : 'heading'}
      isTabular
      style={isVoided && styles.voidedTotal}>
      {formatMoney(sale.total)}
    </Text>
  );
}

export function SaleRow({sale, subtitle, onPress}) {
  const {icon, tone} = PAYMENT_METHODS[sale.payment];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={summarizeLines(sale.lines)}
      subtitle={subtitle}
      trailing={
        <Stack gap="xs" align="flex-end">
          <SaleTotal sale={sale} />
          <SaleStatusBadge sale={sale} />
        </Stack>
      }
      onPress={onPress}
    />
  );
}

/** Return the columns of a sales table. `formatTime(instant)` fills the first one. */
export function useSaleColumns(formatTime) {
  const {stores} = useMembership();
  const renderPayment = sale => {
    const {label, tone} = PAYMENT_METHODS[sale.payment];
    return <SaleStatusBadge sale={sale} fallback={<StatusBadge label={label} tone={tone} />} />;
  };
  return [
    {title: 'Time', renderCell: sale => formatTime(sale.at)},
    {title: 'Receipt', flex: 1.2, renderCell: sale => sale.receiptCode},
    {title: 'Items', flex: 2.5, renderCell: sale => summarizeLines(sale.lines)},
    stores.length > 1 && {title: 'Store', flex: 1.25, renderCell: sale => sale.storeName},
    {title: 'Cashier', flex: 1.25, renderCell: sale => sale.cashierName ?? ''},
    {title: 'Payment', renderCell: renderPayment},
    {title: 'Total', isNumeric: true, renderCell: sale => <SaleTotal sale={sale} />},
  ].filter(Boolean);
}

const styles = StyleSheet.create({
  voidedTotal: {textDecorationLine: 'line-through'},
});
