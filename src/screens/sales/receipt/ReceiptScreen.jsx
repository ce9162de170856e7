import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {ReceiptActions} from './ReceiptActions';
import {ReceiptCard} from './ReceiptCard';
import {RefundSheet} from './RefundSheet';
import {SaleNotices} from './SaleNotices';
import {useReceiptSale} from './useReceiptSale';
import {VoidSheet} from './VoidSheet';
import {
  Button,
  DetailRow,
  LoadingView,
  QueryFallback,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  Skeleton,
  StatusBadge,
  Text,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePermission} from '../../../hooks/useWorkspace';
import {calculateSaleProfit, listRefundableQtys} from '../../../utils/refunds';
import {SaleStatusBadge} from '../../common/SaleRows';
import {useRecordSheet} from '../useRecordSheet';

function SaleDetails({sale}) {
  const {formatInstant, formatMoney} = useFormatters();
  const isCompleted = sale.status === 'completed';
  const isTooOldToVoid =
    usePermission('void_sales') &&
    isCompleted &&
    !sale.canVoid &&
    sale.channel === 'offline' &&
    !sale.refunds?.length;
  return (
    <>
      <RowGroup>
        <DetailRow label="Sold" value={sale.channel === 'online' ? 'Online' : 'In store'} />
        {sale.externalRef && <DetailRow label="Order" value={sale.externalRef} />}
        {sale.externalRef && (
          <DetailRow label="Payout" value={sale.paidStatus === 'paid' ? 'Settled' : 'Not settled yet'} />
        )}
        {sale.cashierName && <DetailRow label="Cashier" value={sale.cashierName} />}
        {sale.isQueued && <DetailRow label="Synced" value={formatInstant(sale.receivedAt, 'dayAndTime')} />}
        {isCompleted && sale.cost && (
          <DetailRow label="Gross profit" value={formatMoney(calculateSaleProfit(sale))} />
        )}
      </RowGroup>
      {isTooOldToVoid && (
        <Text variant="caption" align="center">
          A sale can only be voided on the day it was made.
        </Text>
      )}
    </>
  );
}

export const ReceiptScreen = observer(function ReceiptScreen({route}) {
  const {sale, query} = useReceiptSale(route.params.saleId);
  const [isVoiding, setIsVoiding] = useState(false);
  const refundSheet = useRecordSheet(route.params.saleId);
  const canRefund =
    usePermission('refund_sales') &&
    sale?.status === 'completed' &&
    listRefundableQtys(sale).some(qty => qty > 0);

  const header = (
    <ScreenHeader title="Receipt">
      {sale && <SaleStatusBadge sale={sale} fallback={<StatusBadge label="Completed" tone="success" />} />}
    </ScreenHeader>
  );
  const footer = sale && (
    <Row gap="sm" canWrap>
      {sale.canVoid && (
        <Button label="Void" variant="destructive" flex={1} onPress={() => setIsVoiding(true)} />
      )}
      {canRefund && <Button label="Refund" variant="secondary" flex={1} onPress={refundSheet.openSheet} />}
      <ReceiptActions sale={sale} />
    </Row>
  );
  const skeleton = (
    <LoadingView>
      <Skeleton height={300} />
      <Skeleton height={100} />
    </LoadingView>
  );

  return (
    <Screen isNarrow header={header} footer={footer} onRefresh={query.refetch}>
      {sale ? (
        <>
          <SaleNotices sale={sale} />
          <ReceiptCard sale={sale} />
          <SaleDetails sale={sale} />
          {refundSheet.isOpen && <RefundSheet sale={sale} {...refundSheet.sheetProps} />}
          {isVoiding && <VoidSheet sale={sale} onClose={() => setIsVoiding(false)} />}
        </>
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </Screen>
  );
});
