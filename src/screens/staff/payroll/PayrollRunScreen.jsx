import {NetPayCard} from './NetPayCard';
import {describeHours, PAYSLIP_ISSUES, RUN_BADGES, TAX_NOTE} from './payrollLabels';
import {
  ActionSheet,
  Avatar,
  CardList,
  EmptyView,
  ListRow,
  Notice,
  QueryFallback,
  Row,
  Screen,
  ScreenHeader,
  SheetButton,
  showToast,
  StatusBadge,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {finalizePayrollRun, usePayrollMutation, usePayrollRun} from '../../../services/api/payroll';
import {useLayout} from '../../../theme';
import {formatMinutes, formatPeriod} from '../../../utils/dates';
import {formatPlural} from '../../../utils/text';
import {Amount} from '../../common/Amount';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {PERSON_COLUMN} from '../personColumn';

function renderIssues({issues}) {
  return (
    <Row canWrap gap="xs" style={{flexShrink: 1}}>
      {issues.map(issue => (
        <StatusBadge key={issue} label={PAYSLIP_ISSUES[issue].label} tone={PAYSLIP_ISSUES[issue].tone} />
      ))}
    </Row>
  );
}

const AMOUNT_TITLES = {
  base: 'Base pay',
  overtime: 'Overtime pay',
  additions: 'Additions',
  deductions: 'Deductions',
  net: 'Net',
};
const COLUMNS = [
  PERSON_COLUMN,
  {title: 'Notes', flex: 1.2, renderCell: renderIssues},
  {
    title: 'Regular',
    flex: 1.2,
    isNumeric: true,
    renderCell: payslip => formatMinutes(payslip.regularMinutes),
  },
  {
    title: 'Overtime',
    flex: 1.1,
    isNumeric: true,
    renderCell: payslip => formatMinutes(payslip.overtimeMinutes),
  },
  ...Object.entries(AMOUNT_TITLES).map(([name, title]) => ({
    title,
    isNumeric: true,
    renderCell: payslip => <Amount value={payslip[name]} variant={name === 'net' ? 'strong' : 'body'} />,
  })),
];

function renderRow(payslip, onPress) {
  return (
    <ListRow
      leading={<Avatar name={payslip.employeeName} />}
      title={payslip.employeeName}
      subtitle={describeHours(payslip)}
      trailing={<Amount value={payslip.net} />}
      onPress={onPress}>
      {renderIssues(payslip)}
    </ListRow>
  );
}

function FinalizeButton({run, isSmall}) {
  const {formatMoney} = useFormatters();
  const finalize = usePayrollMutation(finalizePayrollRun);
  const renderSheet = closeSheet => (
    <ActionSheet
      title={`Finalize ${formatMoney(run.net)}?`}
      message="The payslips are locked and your staff are notified. Any later correction is settled in the next run."
      confirmLabel="Finalize"
      variant="primary"
      onConfirm={() =>
        finalize.mutateAsync({runId: run.id, expectedNet: run.net}).then(() => showToast('Payroll finalized'))
      }
      onClose={closeSheet}
    />
  );
  return (
    <SheetButton
      label="Finalize payroll"
      icon="lock-outline"
      isSmall={isSmall}
      disabled={run.blockers.length > 0}
      renderSheet={renderSheet}
    />
  );
}

export function PayrollRunScreen({navigation, route}) {
  const {isDesktop} = useLayout();
  const query = usePayrollRun(route.params.runId);
  const run = query.error?.isRefusal ? undefined : query.data;
  const finalizeButton = run?.status === 'draft' && <FinalizeButton run={run} isSmall={isDesktop} />;

  const header = (
    <>
      <ScreenHeader title={run ? formatPeriod(run.periodStart, run.periodEnd) : 'Payroll'}>
        {run && <StatusBadge {...RUN_BADGES[run.status]} />}
        {isDesktop && finalizeButton}
      </ScreenHeader>
      <ConnectionBanner />
    </>
  );
  const summary = run && (
    <>
      <NetPayCard
        title={`Net pay for ${formatPlural(run.payslips.length, 'person', 'people')}`}
        net={run.net}
        detail={TAX_NOTE}
      />
      {run.blockers.map(({code, message}) => (
        <Notice
          key={code}
          tone={code === 'unreviewed_time' ? 'danger' : 'primary'}
          message={message}
          action={
            code === 'unreviewed_time' && {label: 'Check', onPress: () => navigation.navigate('Timesheets')}
          }
        />
      ))}
    </>
  );

  return (
    <Screen hasOwnList header={header} footer={!isDesktop && finalizeButton}>
      <CardList
        header={summary}
        items={run?.payslips ?? []}
        columns={COLUMNS}
        renderRow={renderRow}
        onPressItem={({runId, employeeId}) => navigation.navigate('Payslip', {runId, employeeId})}
        emptyView={
          run ? (
            <EmptyView
              icon="account-cash-outline"
              title="Nobody to pay"
              message="People appear here once they’re hired and have started."
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
