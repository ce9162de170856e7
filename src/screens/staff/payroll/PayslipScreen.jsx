import {useNavigation} from '@react-navigation/native';

import {NetPayCard} from './NetPayCard';
import {PayItemSheet} from './PayItemSheet';
import {PayLineRow} from './PayLineRow';
import {describeHours, PAYSLIP_ISSUES, RUN_BADGES, TAX_NOTE} from './payrollLabels';
import {formatPayslipText} from './payslipText';
import {
  HeaderButton,
  ListRow,
  Notice,
  QueryFallback,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  SheetButton,
  SplitView,
  StatusBadge,
  Text,
  TextButton,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {usePayslip} from '../../../services/api/payroll';
import {formatLocalDate, formatMinutes, formatPeriod} from '../../../utils/dates';
import {getAccessibleData} from '../../../utils/queries';
import {joinParts} from '../../../utils/text';
import {Amount, AmountRow} from '../../common/Amount';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {DetailSkeleton} from '../../common/Skeletons';
import {useShareText} from '../../common/useShareText';
import {LEAVE_TYPES} from '../leave/leaveLabels';

function describeDay(day) {
  const description = joinParts([
    day.regularMinutes > 0 && describeHours(day),
    day.breakMinutes > 0 && `${formatMinutes(day.breakMinutes)} break`,
    day.leaveType &&
      `${LEAVE_TYPES[day.leaveType].label} leave${Number(day.leaveDays) < 1 ? ', half a day' : ''}`,
  ]);
  return description || describeHours(day);
}

function Payslip({payslip}) {
  const navigation = useNavigation();
  const {employeeId, periodStart, periodEnd, status, net, issues, lines, days} = payslip;
  const hasLine = kind => lines.some(line => line.kind === kind);
  const isOvertimeInSalary = payslip.overtimeMinutes > 0 && hasLine('salary') && !hasLine('overtime');
  const addButton = status === 'draft' && (
    <SheetButton
      component={TextButton}
      label="Add bonus or deduction"
      renderSheet={closeSheet => <PayItemSheet payslip={payslip} onClose={closeSheet} />}
    />
  );

  const paySections = (
    <>
      <NetPayCard title={formatPeriod(periodStart, periodEnd)} net={net} detail={describeHours(payslip)} />
      {issues.map(issue => (
        <Notice
          key={issue}
          tone={PAYSLIP_ISSUES[issue].tone}
          message={PAYSLIP_ISSUES[issue].label}
          detail={PAYSLIP_ISSUES[issue].detail}
        />
      ))}
      <Section title="Pay" action={addButton}>
        <RowGroup>
          {lines.map((line, index) => (
            <PayLineRow key={line.itemId ?? index} line={line} />
          ))}
          <ListRow title="Net pay" trailing={<Amount value={net} variant="heading" />} />
        </RowGroup>
        {isOvertimeInSalary && <Text variant="caption">The salary covers the overtime.</Text>}
        <Text variant="caption">{TAX_NOTE}</Text>
      </Section>
    </>
  );
  const daySection = days.length > 0 && (
    <Section title="Day by day">
      <RowGroup>
        {days.map(day => (
          <AmountRow
            key={day.date}
            title={formatLocalDate(day.date, 'weekdayAndDay')}
            subtitle={describeDay(day)}
            amount={day.amount}
            onPress={() => navigation.navigate('Timesheet', {employeeId, date: day.date})}
          />
        ))}
      </RowGroup>
    </Section>
  );
  return <SplitView start={paySections} end={daySection} />;
}

function SharePayslipButton({payslip}) {
  const {company} = useMembership();
  const {formatMoney} = useFormatters();
  const shareText = useShareText('Payslip');
  return (
    <HeaderButton
      icon="share-variant-outline"
      label="Share payslip"
      onPress={() =>
        shareText({title: 'Payslip', text: formatPayslipText(payslip, company.name, formatMoney)})
      }
    />
  );
}

/** The payslip of the route's `employeeId`, or else the user's own. */
export function PayslipScreen({route}) {
  const ownEmployeeId = useMembership().employeeId;
  const {runId, employeeId = ownEmployeeId} = route.params;
  const query = usePayslip({runId, employeeId});
  const payslip = getAccessibleData(query);
  const header = (
    <>
      <ScreenHeader title={payslip?.employeeName ?? 'Payslip'}>
        {payslip && <StatusBadge {...RUN_BADGES[payslip.status]} />}
        {payslip?.status === 'final' && <SharePayslipButton payslip={payslip} />}
      </ScreenHeader>
      <ConnectionBanner />
    </>
  );
  return (
    <Screen header={header} onRefresh={query.refetch}>
      {payslip ? (
        <Payslip payslip={payslip} />
      ) : (
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
