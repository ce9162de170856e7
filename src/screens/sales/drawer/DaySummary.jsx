import {useNavigation, useRoute} from '@react-navigation/native';

import {UnsyncedSalesNotice} from './UnsyncedSalesNotice';
import {
  Avatar,
  DetailRow,
  Figure,
  GradientCard,
  IconTile,
  ListRow,
  QueryFallback,
  RangeStepper,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../../components';
import {useFormatters, useToday} from '../../../hooks/useFormatters';
import {useDaySummary} from '../../../services/api/cashDrawers';
import {addDays, formatRelativeDay, parseLocalDate} from '../../../utils/dates';
import {isPositive, negateAmount, subtractAmounts} from '../../../utils/money';
import {formatCount, formatPlural, joinCounts, joinParts} from '../../../utils/text';
import {Amount} from '../../common/Amount';
import {PAYMENT_METHODS} from '../../common/labels';

function CashierRow({totals: {cashierName, saleCount, sales, discounts, voidCount, refundCount, refunds}}) {
  const {formatMoney} = useFormatters();
  return (
    <ListRow
      leading={cashierName ? <Avatar name={cashierName} /> : <IconTile icon="web" tone="teal" />}
      title={cashierName ?? 'Online shop'}
      subtitle={joinParts([
        joinCounts({sale: saleCount, void: voidCount, refund: refundCount}),
        isPositive(discounts) && `${formatMoney(discounts)} off`,
      ])}
      trailing={<Amount value={subtractAmounts(sales, refunds)} />}
    />
  );
}

function SummaryFigures({summary}) {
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
        <DetailRow label="Sales" value={formatMoney(summary.sales)} />
        <DetailRow
          label={`Refunds (${formatCount(summary.refundCount)})`}
          value={formatMoney(negateAmount(summary.refunds))}
        />
        <DetailRow label="Discounts given" value={formatMoney(summary.discounts)} />
        <DetailRow
          label={`Voided, not counted (${formatCount(summary.voidCount)})`}
          value={formatMoney(summary.voids)}
        />
      </RowGroup>
      {summary.payments.length > 0 && (
        <Section title="By payment method">
          <RowGroup>
            {summary.payments.map(({method, amount}) => (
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
      {summary.cashiers.length > 0 && (
        <Section title="By cashier">
          <RowGroup>
            {summary.cashiers.map(totals => (
              <CashierRow key={String(totals.cashierId)} totals={totals} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function DaySummary({header, store}) {
  const navigation = useNavigation();
  const today = useToday();
  const date = parseLocalDate(useRoute().params?.date) ?? today;
  const query = useDaySummary({storeId: store.id, date});
  return (
    <Screen isNarrow header={header} onRefresh={query.refetch}>
      <RangeStepper
        unit="day"
        title={formatRelativeDay(date, today)}
        onStep={step => navigation.setParams({date: addDays(date, step)})}
      />
      <UnsyncedSalesNotice storeId={store.id} />
      {query.data ? <SummaryFigures summary={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
