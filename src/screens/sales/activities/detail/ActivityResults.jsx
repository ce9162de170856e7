import {Card, ComparisonChart, ErrorNotice, FigureRow, Text} from '../../../../components';
import {useFormatters} from '../../../../hooks/useFormatters';
import {useMembership} from '../../../../hooks/useWorkspace';
import {useActivityResults} from '../../../../services/api/activities';
import {addDays, formatDateRange, getLocalDate} from '../../../../utils/dates';
import {isPositive} from '../../../../utils/money';
import {formatCount, formatPlural} from '../../../../utils/text';

function OrdersChart({results: {buckets, bucketHours, orderCount}}) {
  const {formatInstant} = useFormatters();
  const {company} = useMembership();

  function formatBucket(start) {
    if (bucketHours < 24) {
      return formatInstant(start, 'dayAndTime');
    }
    const firstDate = getLocalDate(start, company);
    return formatDateRange(firstDate, addDays(firstDate, bucketHours / 24 - 1));
  }

  const points = buckets.map(({start, qty}) => ({
    name: formatBucket(start),
    axisLabel: formatInstant(start, bucketHours < 12 ? 'hour' : 'day'),
    value: qty,
    previousValue: 0,
  }));
  return (
    <Card gap="xl">
      <Text variant="heading" role="heading" aria-level={2}>
        Orders over time
      </Text>
      <ComparisonChart
        points={points}
        seriesName="Sold"
        summary={`${formatPlural(orderCount, 'order')} over time`}
        formatValue={formatCount}
        formatAxisValue={formatCount}
        maxAxisLabels={4}
        height={110}
      />
    </Card>
  );
}

export function ActivityResults({activityId}) {
  const {formatMoney} = useFormatters();
  const {data: results, error, refetch} = useActivityResults(activityId);
  const figures = [
    {label: 'Income', text: results && formatMoney(results.income)},
    {label: 'Margin', text: results && formatMoney(results.grossProfit)},
    {label: 'Owed to you', text: results && formatMoney(results.unsettledTotal)},
  ];
  return (
    <>
      <ErrorNotice error={error} onRetry={refetch} />
      <Card gap="sm">
        <FigureRow figures={figures} hasFailed={Boolean(error)} />
        {results && isPositive(results.fees) && (
          <Text variant="caption">The margin is before {formatMoney(results.fees)} in channel fees.</Text>
        )}
      </Card>
      {results?.orderCount > 0 && <OrdersChart results={results} />}
    </>
  );
}
