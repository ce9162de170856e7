import {Card, ComparisonChart, Figure, Row, Stack, StatusBadge, Text} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useLayout} from '../../../theme';
import {formatRange, getRange} from '../../../utils/dateRanges';
import {formatLocalDate} from '../../../utils/dates';
import {calculatePercent, subtractAmounts} from '../../../utils/money';
import {formatCount} from '../../../utils/text';

function formatAxisLabel({from}, trend) {
  if (trend.every(part => part.from === part.to)) {
    return formatLocalDate(from, trend.length <= 7 ? 'shortWeekday' : 'dayOfMonth');
  }
  return trend.every(part => part.to <= getRange('month', part.from).to)
    ? formatLocalDate(from, 'shortMonth')
    : from.slice(0, 4);
}

function ChangeBadge({value, previousValue}) {
  const percent = calculatePercent(subtractAmounts(value, previousValue), previousValue);
  if (percent === null || percent === 0) {
    return null;
  }
  const isLower = percent < 0;
  return (
    <StatusBadge
      label={`${formatCount(Math.abs(percent))}% ${isLower ? 'less' : 'more'}`}
      tone={isLower ? 'danger' : 'success'}
      icon={isLower ? 'trending-down' : 'trending-up'}
    />
  );
}

export function ProfitCard({statement: {income, grossProfit, previous, trend}}) {
  const {isDesktop} = useLayout();
  const {formatMoney, formatShortMoney} = useFormatters();
  const hasIncome = trend.some(part => Number(part.income) !== 0 || Number(part.grossProfit) !== 0);
  return (
    <Card gap={hasIncome ? 'xl' : 'md'}>
      <Stack>
        <Row canWrap gap="sm" justify="space-between">
          <Text variant="caption">Gross profit</Text>
          <ChangeBadge value={grossProfit} previousValue={previous.grossProfit} />
        </Row>
        <Figure>{formatMoney(grossProfit)}</Figure>
        <Text variant="caption">{`${formatMoney(previous.grossProfit)} in ${formatRange(previous)}`}</Text>
      </Stack>
      {hasIncome ? (
        <ComparisonChart
          points={trend.map(part => ({
            name: formatRange(part),
            axisLabel: formatAxisLabel(part, trend),
            value: part.grossProfit,
            previousValue: part.income,
          }))}
          seriesName="Gross profit"
          previousSeriesName="Income"
          summary={`Gross profit of ${formatMoney(grossProfit)} on income of ${formatMoney(income)}`}
          formatValue={formatMoney}
          formatAxisValue={formatShortMoney}
          maxAxisLabels={isDesktop ? 12 : 7}
          height={isDesktop ? 170 : 110}
        />
      ) : (
        <Text color="textMuted">No income in this period.</Text>
      )}
    </Card>
  );
}
