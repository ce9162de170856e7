import {getPeriodLabels} from './periodLabels';
import {Card, ComparisonChart, Text} from '../../components';
import {useFormatters, useToday} from '../../hooks/useFormatters';
import {formatHour, formatLocalDate} from '../../utils/dates';

const USUAL_FIRST_HOUR = 8;
const USUAL_LAST_HOUR = 19;

/** Drop the night hours in which neither day had a sale or a refund. */
function trimHours(buckets) {
  const isShown = ({hour, total, previousTotal}) =>
    (hour >= USUAL_FIRST_HOUR && hour <= USUAL_LAST_HOUR) ||
    Number(total) !== 0 ||
    Number(previousTotal) !== 0;
  return buckets.slice(buckets.findIndex(isShown), buckets.findLastIndex(isShown) + 1);
}

function buildPoints({period, buckets}) {
  const isHourly = period === 'today';
  return (isHourly ? trimHours(buckets) : buckets).map(({date, hour, total, previousTotal}) => ({
    name: isHourly ? formatHour(hour) : formatLocalDate(date, 'weekdayAndDay'),
    axisLabel: isHourly
      ? formatHour(hour)
      : formatLocalDate(date, period === 'week' ? 'shortWeekday' : 'dayOfMonth'),
    value: total,
    previousValue: previousTotal,
  }));
}

function getChartTitle({period}) {
  return period === 'today' ? 'Sales by hour' : 'Sales by day';
}

export function SalesChart({dashboard, ...chartProps}) {
  const {formatMoney, formatShortMoney} = useFormatters();
  const labels = getPeriodLabels(dashboard, useToday());
  const total = formatMoney(dashboard.salesTotal);
  const previousTotal = formatMoney(dashboard.previousSalesTotal);
  return (
    <ComparisonChart
      points={buildPoints(dashboard)}
      seriesName={labels.series}
      previousSeriesName={labels.previousSeries}
      summary={`${getChartTitle(dashboard)}: ${total} so far, against ${previousTotal} ${labels.comparison}`}
      formatValue={formatMoney}
      formatAxisValue={formatShortMoney}
      {...chartProps}
    />
  );
}

export function SalesChartCard({dashboard}) {
  return (
    <Card flex={1} gap="xl" justify="space-between">
      <Text variant="heading" role="heading" aria-level={2}>
        {getChartTitle(dashboard)}
      </Text>
      <SalesChart dashboard={dashboard} height={210} />
    </Card>
  );
}
