import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Card, Figure, IconTile, Row, Stack, Text, Touchable} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useOpenTab} from '../../hooks/useOpenTab';
import {usePermission} from '../../hooks/useWorkspace';
import {radii, spacing, useLayout} from '../../theme';
import {calculatePercent} from '../../utils/money';
import {formatCount, formatPlural, joinCounts} from '../../utils/text';

function StatContent({label, value, detail, icon, tone}) {
  const {hasLargeText, isCompact, isPhone} = useLayout();
  const iconTile = <IconTile icon={icon} tone={tone} size={30} />;
  if (hasLargeText) {
    return (
      <Card>
        <Row gap="md">
          {iconTile}
          <Stack flex={1}>
            <Text>{label}</Text>
          </Stack>
          <Text variant="strong" isTabular>
            {value}
          </Text>
        </Row>
      </Card>
    );
  }
  if (isPhone) {
    return (
      <Card flex={1} style={[styles.phoneCard, isCompact && styles.compactCard]}>
        <Row gap="xs">
          <Stack flex={1}>
            <Figure variant="title">{value}</Figure>
          </Stack>
          {!isCompact && iconTile}
        </Row>
        <Text variant="caption">{label}</Text>
      </Card>
    );
  }
  return (
    <Card flex={1}>
      <Row justify="space-between">
        <Text variant="caption">{label}</Text>
        {iconTile}
      </Row>
      <Figure>{value}</Figure>
      <Text variant="caption">{detail}</Text>
    </Card>
  );
}

function StatCard({onPress, ...stat}) {
  const {hasLargeText} = useLayout();
  const card = <StatContent {...stat} />;
  const frameProps = {
    'aria-label': `${stat.label}: ${stat.value}`,
    style: [styles.stat, !hasLargeText && styles.column],
  };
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

/** The row of key figures for `store`, or for all stores. `children` come first. */
export function StatCards({dashboard, store, children}) {
  const {hasLargeText, isPhone} = useLayout();
  const Container = hasLargeText ? Stack : Row;
  const {formatMoney} = useFormatters();
  const openTab = useOpenTab();
  const navigation = useNavigation();
  const canApprove = usePermission('manage_time');
  const {averageSale, grossProfit, lowStockCount, orderCount, pendingApprovalCount, salesTotal} = dashboard;
  const marginPercent = grossProfit && calculatePercent(grossProfit, salesTotal);

  return (
    <Container gap={isPhone ? 'md' : 'lg'} align="stretch">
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
      {!isPhone && grossProfit && (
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
    </Container>
  );
}

const styles = StyleSheet.create({
  stat: {borderRadius: radii.card},
  column: {flex: 1, minWidth: 0},
  phoneCard: {padding: spacing.md},
  compactCard: {paddingRight: spacing.xs},
});
