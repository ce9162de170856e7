import {useWindowDimensions} from 'react-native';

import {FinalizeSheet} from './FinalizeSheet';
import {NetPayCard} from './NetPayCard';
import {describeHours, PAYSLIP_ISSUES, RUN_BADGES, TAX_NOTE} from './payrollLabels';
import {
  Avatar,
  CardList,
  EmptyView,
  Figure,
  HeaderButton,
  Notice,
  QueryFallback,
  Row,
  Screen,
  ScreenHeader,
  SheetButton,
  Stack,
  StatusBadge,
  Text,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePayrollRun} from '../../../services/api/payroll';
import {useLayout} from '../../../theme';
import {formatMinutes, formatPeriod} from '../../../utils/dates';
import {isPositive} from '../../../utils/money';
import {getAccessibleData} from '../../../utils/queries';
import {formatPlural} from '../../../utils/text';
import {AmountRow} from '../../common/Amount';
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

function AmountCell({value, variant}) {
  return (
    <Stack flex={1}>
      <Figure variant={variant} align="right" isTabular>
        {useFormatters().formatMoney(value)}
      </Figure>
    </Stack>
  );
}

// A narrower window has no room for the nine columns.
const TABLE_MIN_WINDOW_WIDTH = 1280;
const AMOUNT_TITLES = {
  base: 'Base pay',
  overtime: 'Overtime pay',
  additions: 'Additions',
  deductions: 'Deductions',
  net: 'Net',
};
const ISSUES_COLUMN = {title: 'Notes', flex: 1.2, renderCell: renderIssues};
const NUMERIC_COLUMNS = [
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
    renderCell: payslip => <AmountCell value={payslip[name]} variant={name === 'net' ? 'strong' : 'body'} />,
  })),
];

function listColumns(payslips) {
  const hasIssues = payslips.some(payslip => payslip.issues.length > 0);
  return [PERSON_COLUMN, ...(hasIssues ? [ISSUES_COLUMN] : []), ...NUMERIC_COLUMNS];
}

function PayslipRow({payslip, onPress}) {
  const {formatMoney} = useFormatters();
  const amountTexts = Object.entries(AMOUNT_TITLES)
    .filter(([name]) => name !== 'net' && isPositive(payslip[name]))
    .map(([name, title]) => `${title} ${formatMoney(payslip[name])}`);
  return (
    <AmountRow
      leading={<Avatar name={payslip.employeeName} />}
      title={payslip.employeeName}
      subtitle={describeHours(payslip)}
      amount={payslip.net}
      onPress={onPress}>
      {amountTexts.length > 1 &&
        amountTexts.map(text => (
          <Text key={text} variant="caption">
            {text}
          </Text>
        ))}
      {renderIssues(payslip)}
    </AmountRow>
  );
}

export function PayrollRunScreen({navigation, route}) {
  const {isDesktop} = useLayout();
  const fitsTable = useWindowDimensions().width >= TABLE_MIN_WINDOW_WIDTH;
  const query = usePayrollRun(route.params.runId);
  const run = getAccessibleData(query);
  const payslips = run?.payslips ?? [];
  const finalizeButton = run?.status === 'draft' && (
    <SheetButton
      label="Finalize payroll"
      icon="lock-outline"
      isSmall={isDesktop}
      disabled={run.blockers.length > 0}
      renderSheet={closeSheet => <FinalizeSheet run={run} onRefresh={query.refetch} onClose={closeSheet} />}
    />
  );

  const header = (
    <>
      <ScreenHeader title={run ? formatPeriod(run.periodStart, run.periodEnd) : 'Payroll'}>
        {run && <StatusBadge {...RUN_BADGES[run.status]} />}
        {isDesktop && finalizeButton}
        {run?.status === 'final' && (
          <HeaderButton
            icon="export-variant"
            label="Export"
            onPress={() =>
              navigation.navigate('Reports', {type: 'payroll', from: run.periodStart, to: run.periodEnd})
            }
          />
        )}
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
        items={payslips}
        columns={fitsTable ? listColumns(payslips) : undefined}
        renderRow={(payslip, onPress) => <PayslipRow payslip={payslip} onPress={onPress} />}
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
