import {useNavigation, useRoute} from '@react-navigation/native';

import {
  buildSummaryReceipt,
  calculateCashierTotal,
  getCashierLabel,
  listSummaryAmounts,
} from './daySummaryReceipt';
import {UnsyncedSalesNotice} from './UnsyncedSalesNotice';
import {
  Avatar,
  DetailRow,
  EmptyView,
  Figure,
  GradientCard,
  IconTile,
  ListRow,
  LoadingView,
  QueryFallback,
  RangeStepper,
  Row,
  RowGroup,
  Screen,
  Section,
  Skeleton,
  SplitView,
  Text,
} from '../../../components';
import {useFormatters, useToday} from '../../../hooks/useFormatters';
import {useMembership} from '../../../hooks/useWorkspace';
import {useDaySummary} from '../../../services/api/cashDrawers';
import {radii, useLayout} from '../../../theme';
import {addDays, formatRelativeDay, parseLocalDate} from '../../../utils/dates';
import {isPositive} from '../../../utils/money';
import {formatPlural, joinCounts, joinParts} from '../../../utils/text';
import {Amount} from '../../common/Amount';
import {PAYMENT_METHODS} from '../../common/labels';
import {ShareAndPrintButtons} from '../receipt/ReceiptActions';

const SKELETON = (
  <LoadingView>
    <Skeleton height={110} radius={radii.sheet} />
    <Skeleton height={198} />
  </LoadingView>
);

function CashierRow({totals}) {
  const {formatMoney} = useFormatters();
  const {cashierName, saleCount, discounts, voidCount, refundCount} = totals;
  return (
    <ListRow
      leading={cashierName ? <Avatar name={cashierName} /> : <IconTile icon="web" tone="teal" />}
      title={getCashierLabel(totals)}
      subtitle={joinParts([
        joinCounts({sale: saleCount, void: voidCount, refund: refundCount}),
        isPositive(discounts) && `${formatMoney(discounts)} off`,
      ])}
      trailing={<Amount value={calculateCashierTotal(totals)} />}
    />
  );
}

function SummaryTotals({summary}) {
  const {formatMoney} = useFormatters();
  return (
    <>
      <GradientCard>
        <Text variant="label" color="onFill">
          Money taken
        </Text>
        <Figure color="onFill">{formatMoney(summary.total)}</Figure>
        <Text variant="caption" color="onFill">
          {joinParts([
            formatPlural(summary.saleCount, 'sale'),
            Number(summary.tax) !== 0 && `includes ${formatMoney(summary.tax)} tax`,
          ])}
        </Text>
      </GradientCard>
      <RowGroup>
        {listSummaryAmounts(summary).map(({label, amount}) => (
          <DetailRow key={label} label={label} value={formatMoney(amount)} />
        ))}
      </RowGroup>
    </>
  );
}

function SummaryBreakdowns({summary: {payments, cashiers}}) {
  if (cashiers.length === 0) {
    return (
      <EmptyView
        icon="receipt-text-outline"
        title="No sales on this day"
        message="Sales are added up here by payment method and by cashier."
      />
    );
  }
  return (
    <>
      {payments.length > 0 && (
        <Section title="By payment method">
          <RowGroup>
            {payments.map(({method, amount}) => (
              <ListRow
                key={method}
                leading={<IconTile icon={PAYMENT_METHODS[method].icon} tone={PAYMENT_METHODS[method].tone} />}
                title={PAYMENT_METHODS[method].label}
                trailing={<Amount value={amount} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title="By cashier">
        <RowGroup>
          {cashiers.map(totals => (
            <CashierRow key={String(totals.cashierId)} totals={totals} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function DaySummary({header, store}) {
  const navigation = useNavigation();
  const {company} = useMembership();
  const {isDesktop} = useLayout();
  const today = useToday();
  const date = parseLocalDate(useRoute().params?.date) ?? today;
  const query = useDaySummary({storeId: store.id, date});
  const summary = query.data;

  const totals = (
    <>
      <RangeStepper
        unit="day"
        title={formatRelativeDay(date, today)}
        canStepForward={date < today}
        onStep={step => navigation.setParams({date: addDays(date, step)})}
      />
      <UnsyncedSalesNotice storeId={store.id} />
      {summary ? (
        <>
          <SummaryTotals summary={summary} />
          <Row gap="sm" canWrap>
            <ShareAndPrintButtons
              receipt={buildSummaryReceipt(summary, {company, store, date})}
              contentName="Day summary"
            />
          </Row>
        </>
      ) : (
        <QueryFallback query={query} skeleton={SKELETON} />
      )}
    </>
  );
  return (
    <Screen isNarrow={!isDesktop} header={header} onRefresh={query.refetch}>
      <SplitView start={totals} end={summary && <SummaryBreakdowns summary={summary} />} />
    </Screen>
  );
}
