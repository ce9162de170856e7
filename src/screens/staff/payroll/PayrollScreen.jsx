import {
  CardList,
  ErrorNotice,
  IconTile,
  ListRow,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../../components';
import {createPayrollRun, usePayrollPeriods} from '../../../services/api/payroll';
import {useApiMutation} from '../../../services/api/useApiMutation';
import {formatPeriod} from '../../../utils/dates';
import {AmountRow} from '../../common/Amount';
import {ConnectionBanner} from '../../common/ConnectionBanner';

const PERIOD_STATES = {
  current: {subtitle: 'In progress', icon: 'progress-clock', tone: 'primary'},
  ended: {subtitle: 'Ready to review and finalize', icon: 'clipboard-check-outline', tone: 'warning'},
  final: {subtitle: 'Final', icon: 'lock-outline', tone: 'success'},
};

export function PayrollScreen({navigation}) {
  const query = usePayrollPeriods();
  const openDraft = useApiMutation(createPayrollRun);
  const showRun = runId => navigation.navigate('PayrollRun', {runId});

  function openPeriod({runId, periodStart}) {
    if (runId) {
      showRun(runId);
    } else {
      openDraft.mutate({periodStart}, {onSuccess: run => showRun(run.id), onError: () => query.refetch()});
    }
  }

  function renderRow({periodStart, periodEnd, status, net}, onPress) {
    const {subtitle, icon, tone} = PERIOD_STATES[status];
    const isOpening = openDraft.isPending && openDraft.variables.periodStart === periodStart;
    const PeriodRow = net ? AmountRow : ListRow;
    return (
      <PeriodRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={formatPeriod(periodStart, periodEnd)}
        subtitle={isOpening ? 'Calculating…' : subtitle}
        {...(net && {amount: net})}
        onPress={onPress}
      />
    );
  }

  const header = (
    <>
      <ScreenHeader title="Payroll" />
      <ConnectionBanner />
      <ErrorNotice error={openDraft.error} onRetry={() => openPeriod(openDraft.variables)} />
    </>
  );
  return (
    <Screen isNarrow hasOwnList header={header}>
      <CardList
        items={query.data?.map(period => ({...period, id: period.periodStart})) ?? []}
        renderRow={renderRow}
        onPressItem={openPeriod}
        emptyView={<QueryFallback query={query} />}
        onRefresh={query.refetch}
        pagedQuery={query}
      />
    </Screen>
  );
}
