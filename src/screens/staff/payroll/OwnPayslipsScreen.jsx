import {describeHours} from './payrollLabels';
import {CardList, EmptyView, IconTile, QueryFallback, Screen, ScreenHeader} from '../../../components';
import {useOwnPayslips} from '../../../services/api/payroll';
import {formatPeriod} from '../../../utils/dates';
import {AmountRow} from '../../common/Amount';
import {ConnectionBanner} from '../../common/ConnectionBanner';

function renderRow(payslip, onPress) {
  return (
    <AmountRow
      leading={<IconTile icon="cash-multiple" tone="success" />}
      title={formatPeriod(payslip.periodStart, payslip.periodEnd)}
      subtitle={describeHours(payslip)}
      amount={payslip.net}
      onPress={onPress}
    />
  );
}

export function OwnPayslipsScreen({navigation}) {
  const query = useOwnPayslips();
  const emptyView = (
    <EmptyView
      icon="cash-multiple"
      tone="success"
      sideIcons={['clock-outline', 'file-document-outline']}
      title="No payslips yet"
      message="You’ll get a notification when your first one is ready."
    />
  );
  return (
    <Screen
      isNarrow
      hasOwnList
      header={
        <>
          <ScreenHeader title="Your payslips" />
          <ConnectionBanner />
        </>
      }>
      <CardList
        items={query.data ?? []}
        renderRow={renderRow}
        onPressItem={({runId}) => navigation.navigate('Payslip', {runId})}
        emptyView={query.data ? emptyView : <QueryFallback query={query} />}
        onRefresh={query.refetch}
        pagedQuery={query}
      />
    </Screen>
  );
}
