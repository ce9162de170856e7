import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import Animated, {ZoomIn} from 'react-native-reanimated';

import {Button, Figure, IconTile, QueryFallback, Row, Stack, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {motionDurationMs, spacing} from '../../../theme';
import {isPositive} from '../../../utils/money';
import {calculateChange} from '../../../utils/receipt';
import {SaleStatusBadge} from '../../common/SaleRows';
import {ReceiptActions} from '../receipt/ReceiptActions';
import {ReceiptCard} from '../receipt/ReceiptCard';
import {useReceiptSale} from '../receipt/useReceiptSale';

export const CompletedSale = observer(function CompletedSale({saleId}) {
  const {formatMoney} = useFormatters();
  const {sale, query} = useReceiptSale(saleId);
  if (sale === undefined) {
    return <QueryFallback query={query} />;
  }
  const change = calculateChange(sale);

  return (
    <>
      <Stack gap="md" align="center" style={styles.summary}>
        <Animated.View entering={ZoomIn.duration(motionDurationMs)}>
          <IconTile icon="check-bold" tone="success" size={72} />
        </Animated.View>
        <Stack role="status" aria-live="polite" style={styles.amount}>
          <Text color="textMuted" align="center">
            {isPositive(change) ? 'Sale complete · change due' : 'Sale complete'}
          </Text>
          <Figure align="center">{formatMoney(isPositive(change) ? change : sale.total)}</Figure>
        </Stack>
        <SaleStatusBadge sale={sale} />
      </Stack>
      <ReceiptCard sale={sale} />
    </>
  );
});

export const CompletedSaleActions = observer(function CompletedSaleActions({saleId, onNewSale}) {
  const {sale} = useReceiptSale(saleId);
  return (
    <Row gap="sm" canWrap>
      {sale && <ReceiptActions sale={sale} />}
      <Button label="New Sale" flex={6} onPress={onNewSale} />
    </Row>
  );
});

const styles = StyleSheet.create({
  summary: {paddingTop: spacing.xxl, paddingBottom: spacing.xs},
  amount: {alignSelf: 'stretch'},
});
