import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Icon, RowFrame, RowGroup, Stack, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../theme';
import {formatRange} from '../../../utils/dateRanges';
import {negateAmount} from '../../../utils/money';

const ICON_SIZE = 18;
const linkToSales = channel => ['SaleList', {channel, status: 'completed'}];
const linkToEntries = kind => ['StatementEntries', {kind}];

const LINES = [
  {name: 'storeSales', label: 'Store sales', link: linkToSales('offline')},
  {name: 'onlineSales', label: 'Online sales', link: linkToSales('online')},
  {name: 'refunds', label: 'Refunds', isCost: true, link: linkToEntries('refunds')},
  {name: 'income', label: 'Income', isTotal: true, link: linkToEntries('products')},
  {name: 'costOfGoods', label: 'Cost of goods', isCost: true, link: linkToEntries('products')},
  {name: 'grossProfit', label: 'Gross profit', isTotal: true},
  {name: 'stockLosses', label: 'Stock losses', isCost: true, link: linkToEntries('stock_losses')},
  {name: 'wages', label: 'Wages', isCost: true, link: linkToEntries('wages')},
  {name: 'expenses', label: 'Expenses', isCost: true, link: linkToEntries('expenses')},
  {name: 'channelFees', label: 'Channel fees', isCost: true, link: linkToEntries('channel_fees')},
  {name: 'operatingProfit', label: 'Operating profit', isTotal: true},
];

/** The statement's lines. Wider screens show the previous period beside them. */
export function StatementLines({statement, scope}) {
  const navigation = useNavigation();
  const {isPhone} = useLayout();
  const {formatMoney} = useFormatters();

  function renderLine({name, label, isCost, isTotal, link}) {
    const formatFigure = figures => formatMoney(isCost ? negateAmount(figures[name]) : figures[name]);
    return (
      <RowFrame
        key={name}
        accessible
        role={link ? 'button' : 'group'}
        aria-label={`${label}: ${formatFigure(statement)}`}
        onPress={link && (() => navigation.navigate(link[0], {...scope, ...link[1]}))}>
        <Text variant={isTotal ? 'strong' : 'body'} style={styles.label}>
          {label}
        </Text>
        {!isPhone && (
          <Text color="textMuted" isTabular align="right" style={styles.column}>
            {formatFigure(statement.previous)}
          </Text>
        )}
        <Text
          variant={isTotal ? 'strong' : 'body'}
          color="heading"
          isTabular
          align="right"
          style={!isPhone && styles.column}>
          {formatFigure(statement)}
        </Text>
        <Stack style={styles.icon}>
          {link && <Icon name="chevron-right" size={ICON_SIZE} color="textMuted" />}
        </Stack>
      </RowFrame>
    );
  }

  return (
    <RowGroup>
      {!isPhone && (
        <RowFrame aria-hidden>
          <Stack style={styles.label} />
          {[statement.previous, statement].map(figures => (
            <Text key={figures.from} variant="badge" color="textMuted" align="right" style={styles.column}>
              {formatRange(figures)}
            </Text>
          ))}
          <Stack style={styles.icon} />
        </RowFrame>
      )}
      {LINES.map(renderLine)}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1},
  column: {flex: 1},
  icon: {width: ICON_SIZE, marginHorizontal: -6},
});
