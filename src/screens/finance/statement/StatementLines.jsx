import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import {Icon, Row, RowFrame, RowGroup, Stack, Text, TrailingLayout} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../theme';
import {formatRange} from '../../../utils/dateRanges';
import {negateAmount} from '../../../utils/money';

const ICON_SIZE = 18;
const COLUMN_WIDTH = 120;
const linkToSales = channel => ({routeName: 'SaleList', params: {channel, status: 'completed'}});
const linkToEntries = kind => ({routeName: 'StatementEntries', params: {kind}});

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

function StatementLine({line: {name, label, isCost, isTotal, link}, statement, scope, showsPrevious}) {
  const navigation = useNavigation();
  const {formatMoney} = useFormatters();
  const formatFigure = figures => formatMoney(isCost ? negateAmount(figures[name]) : figures[name]);
  const variant = isTotal ? 'strong' : 'body';
  const columnStyle = showsPrevious && styles.column;
  const amounts = (
    <Row gap="md">
      {showsPrevious && (
        <Text color="textMuted" isTabular align="right" style={columnStyle}>
          {formatFigure(statement.previous)}
        </Text>
      )}
      <Text variant={variant} color="heading" isTabular align="right" style={columnStyle}>
        {formatFigure(statement)}
      </Text>
    </Row>
  );
  return (
    <RowFrame
      accessible
      role={link ? 'button' : 'group'}
      aria-label={`${label}: ${formatFigure(statement)}`}
      onPress={link && (() => navigation.navigate(link.routeName, {...scope, ...link.params}))}>
      <TrailingLayout trailing={amounts}>
        <Text variant={variant}>{label}</Text>
      </TrailingLayout>
      <Stack style={styles.icon}>
        {link && <Icon name="chevron-right" size={ICON_SIZE} color="textMuted" />}
      </Stack>
    </RowFrame>
  );
}

/** The statement's lines, with the previous period beside them if their card is wide enough. */
export function StatementLines({statement, scope}) {
  const {isPhone, isDesktop, isWide} = useLayout();
  const showsPrevious = isDesktop ? isWide : !isPhone;
  return (
    <RowGroup>
      {showsPrevious && (
        <RowFrame aria-hidden>
          <Stack flex={1} />
          {[statement.previous, statement].map(figures => (
            <Text
              key={figures.from}
              variant="badge"
              color="textMuted"
              align="right"
              style={styles.columnTitle}>
              {formatRange(figures)}
            </Text>
          ))}
          <Stack style={styles.icon} />
        </RowFrame>
      )}
      {LINES.map(line => (
        <StatementLine
          key={line.name}
          line={line}
          statement={statement}
          scope={scope}
          showsPrevious={showsPrevious}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  column: {minWidth: COLUMN_WIDTH},
  columnTitle: {width: COLUMN_WIDTH},
  icon: {width: ICON_SIZE, marginHorizontal: -6},
});
