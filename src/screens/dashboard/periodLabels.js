import {formatDateRange, formatLocalDate} from '../../utils/dates';
import {calculatePercent, subtractAmounts} from '../../utils/money';
import {formatCount} from '../../utils/text';

/** Return the words for the period of `dashboard`. Figures cached on an earlier day are named by date. */
export function getPeriodLabels(dashboard, today) {
  const weekday = formatLocalDate(dashboard.today, 'weekday');
  const labels = {
    today: {
      title: 'Sales today',
      wagesTitle: 'Wages today',
      series: 'Today',
      previousSeries: `Last ${weekday}`,
      comparison: `last ${weekday}`,
    },
    week: {
      title: 'Sales this week',
      wagesTitle: 'Wages this week',
      series: 'This week',
      previousSeries: 'Last week',
      comparison: 'last week',
    },
    month: {
      title: 'Sales this month',
      wagesTitle: 'Wages this month',
      series: 'This month',
      previousSeries: 'Last month',
      comparison: 'last month',
    },
  }[dashboard.period];
  if (dashboard.today === today) {
    return labels;
  }
  const dates = formatDateRange(dashboard.buckets[0].date, dashboard.today);
  const unit = dashboard.period === 'month' ? 'month' : 'week';
  return {
    title: `Sales, ${dates}`,
    wagesTitle: `Wages, ${dates}`,
    series: dates,
    previousSeries: `A ${unit} earlier`,
    comparison: `a ${unit} earlier`,
  };
}

/** Return the icon and sentence that compare the total with the same point of the previous period. */
export function describeTrend({salesTotal, previousSalesTotal, orderCount}, {comparison}) {
  const percent = calculatePercent(subtractAmounts(salesTotal, previousSalesTotal), previousSalesTotal);
  if (orderCount === 0) {
    return {icon: 'clock-outline', text: 'No sales yet'};
  }
  if (percent === null) {
    return {icon: 'trending-up', text: `No sales by this time ${comparison}`};
  }
  if (percent === 0) {
    return {icon: 'trending-neutral', text: `Level with ${comparison} at this time`};
  }
  return percent > 0
    ? {icon: 'trending-up', text: `${formatCount(percent)}% more than ${comparison} at this time`}
    : {icon: 'trending-down', text: `${-percent}% less than ${comparison} at this time`};
}
