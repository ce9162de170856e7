import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Card, Figure, IconTile, Row, Stack, Text, Touchable} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useOpenTab} from '../../hooks/useOpenTab';
import {usePermission} from '../../hooks/useWorkspace';
import {radii, spacing, useLayout} from '../../theme';
import {calculatePercent} from '../../utils/money';
import {formatCount, formatPlural, joinCounts} from '../../utils/text';

function StatCard({label, value, detail, icon, tone, onPress}) {
  const {isDesktop} = useLayout();
  const iconTile = <IconTile icon={icon} tone={tone} size={30} />;
  const card = isDesktop ? (
    <Card flex={1}>
      <Row justify="space-between">
        <Text variant="caption">{label}</Text>
        {iconTile}
      </Row>
      <Figure>{value}</Figure>
      <Text variant="caption">{detail}</Text>
    </Card>
  ) : (
    <Card flex={1} style={styles.phoneCard}>
      <Row gap="xs">
        <Stack flex={1}>
          <Figure variant="title">{value}</Figure>
        </Stack>
        {iconTile}
      </Row>
      <Text variant="caption">{label}</Text>
    </Card>
  );
  const frameProps = {'aria-label': `${label}: ${value}`, style: styles.stat};
  return onPress ? (
    <Touchable onPress={onPress} {...frameProps}>
      {card}
    </Touchable>
  ) : (
    <Stack accessible role="group" {...frameProps}>
      {card}
    </Stack>
  );
}

function describeApprovals({pendingApprovalCount, pendingLeaveCount}) {
  const hireCount = pendingApprovalCount - pendingLeaveCount;
  // Both in full would not fit on one line.
  if (hireCount > 0 && pendingLeaveCount > 0) {
    return `${formatPlural(hireCount, 'new hire')}, ${formatCount(pendingLeaveCount)} leave`;
  }
  return joinCounts({'new hire': hireCount, 'leave request': pendingLeaveCount}) || 'Nothing waiting';
}

/** The row of key figures for `store`, or for all stores. On the desktop, `children` come first. */
export function StatCards({dashboard, store, children}) {
  const {isDesktop} = useLayout();
  const {formatMoney} = useFormatters();
  const openTab = useOpenTab();
  const navigation = useNavigation();
  const canApprove = usePermission('manage_time');
  const {averageSale, grossProfit, lowStockCount, orderCount, pendingApprovalCount, salesTotal} = dashboard;
  const marginPercent = grossProfit && calculatePercent(grossProfit, salesTotal);

  return (
    <Row gap={isDesktop ? 'lg' : 'md'} align="stretch">
      {children && <Stack flex={1.8}>{children}</Stack>}
      <StatCard
        label="Orders"
        value={formatCount(orderCount)}
        detail={`${formatMoney(averageSale)} on average`}
        icon="receipt-text-outline"
        tone="primary"
        onPress={() => openTab('Sales', {view: 'history'})}
      />
      <StatCard
        label="Low stock"
        value={formatCount(lowStockCount)}
        detail={lowStockCount > 0 ? 'See what to reorder' : 'Nothing to reorder'}
        icon="alert-outline"
        tone="warning"
        onPress={() => openTab('Stock', {filter: 'low', warehouseId: store?.warehouseId})}
      />
      {canApprove && (
        <StatCard
          label="To approve"
          value={formatCount(pendingApprovalCount)}
          detail={describeApprovals(dashboard)}
          icon="account-check-outline"
          tone="indigo"
          onPress={() => navigation.navigate('Approvals')}
        />
      )}
      {isDesktop && grossProfit && (
        <StatCard
          label="Gross profit"
          value={formatMoney(grossProfit)}
          detail={
            marginPercent === null ? 'Sales less cost of goods' : `${formatCount(marginPercent)}% of sales`
          }
          icon="chart-line"
          tone="success"
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: {flex: 1, minWidth: 0, borderRadius: radii.card},
  phoneCard: {padding: spacing.md},
});
