import {DrawerBadge} from './DrawerBadge';
import {CashMovementSheet, CloseDrawerSheet} from './DrawerSheets';
import {
  Card,
  Columns,
  DetailRow,
  Figure,
  ListRow,
  Notice,
  QueryFallback,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  SheetButton,
  Text,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useCashDrawer} from '../../../services/api/cashDrawers';
import {isPositive, negateAmount} from '../../../utils/money';
import {Amount} from '../../common/Amount';
import {ConnectionBanner} from '../../common/ConnectionBanner';

function DrawerDetails({drawer}) {
  const {formatInstant, formatMoney} = useFormatters();
  const isClosed = drawer.closedAt !== null;
  const amounts = {
    'Opening balance': drawer.openingBalance,
    'Cash sales': drawer.cashSales,
    'Voids and refunds': negateAmount(drawer.cashReturned),
    'Put in': drawer.cashIn,
    'Taken out': negateAmount(drawer.cashOut),
    ...(isClosed && {Expected: drawer.expected, Difference: drawer.difference}),
  };
  return (
    <>
      <Card>
        <Text variant="caption">{isClosed ? 'Counted' : 'Expected in the drawer'}</Text>
        <Figure>{formatMoney(drawer.counted ?? drawer.expected)}</Figure>
        <Text variant="caption">{`Opened ${formatInstant(drawer.openedAt, 'dayAndTime')} by ${drawer.openedByName}`}</Text>
        {isClosed && (
          <Text variant="caption">{`Closed ${formatInstant(drawer.closedAt, 'dayAndTime')} by ${drawer.closedByName}`}</Text>
        )}
      </Card>
      {isClosed && isPositive(drawer.syncedAfterClose) && (
        <Notice
          icon="cloud-sync-outline"
          message={`${formatMoney(drawer.syncedAfterClose)} of cash sales synced after the count`}
          detail="They’re included below."
        />
      )}
      <RowGroup>
        {Object.entries(amounts).map(([label, amount]) => (
          <DetailRow key={label} label={label} value={formatMoney(amount)} />
        ))}
      </RowGroup>
      {drawer.movements.length > 0 && (
        <Section title="Cash in and out">
          <RowGroup>
            {drawer.movements.map(({id, reason, at, authorName, amount}) => (
              <ListRow
                key={id}
                title={reason}
                subtitle={`${formatInstant(at, 'time')} · ${authorName}`}
                trailing={<Amount value={amount} />}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

export function DrawerScreen({route}) {
  const {drawerId} = route.params;
  const query = useCashDrawer(drawerId);
  const header = (
    <>
      <ScreenHeader title="Cash drawer">{query.data && <DrawerBadge drawer={query.data} />}</ScreenHeader>
      <ConnectionBanner />
    </>
  );
  const footer = query.data?.closedAt === null && (
    <Columns>
      <SheetButton
        label="Cash in or out"
        variant="secondary"
        renderSheet={closeSheet => <CashMovementSheet drawerId={drawerId} onClose={closeSheet} />}
      />
      <SheetButton
        label="Count and close"
        renderSheet={closeSheet => <CloseDrawerSheet drawerId={drawerId} onClose={closeSheet} />}
      />
    </Columns>
  );
  return (
    <Screen isNarrow header={header} footer={footer} onRefresh={query.refetch}>
      {query.data ? <DrawerDetails drawer={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
