import {useState} from 'react';

import {DrawerBadge} from './DrawerBadge';
import {CashMovementSheet, CloseDrawerSheet} from './DrawerSheets';
import {UnsyncedSalesNotice} from './UnsyncedSalesNotice';
import {
  Button,
  Card,
  Columns,
  DetailRow,
  Figure,
  ListRow,
  LoadingView,
  Notice,
  QueryFallback,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  Skeleton,
  Text,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {useCashDrawer} from '../../../services/api/cashDrawers';
import {isPositive, negateAmount} from '../../../utils/money';
import {Amount} from '../../common/Amount';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {useRecordSheet} from '../useRecordSheet';

const SKELETON = (
  <LoadingView>
    <Skeleton height={116} />
    <Skeleton height={246} />
  </LoadingView>
);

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
        <Row gap="sm" justify="space-between" canWrap>
          <Text variant="caption">{isClosed ? 'Counted' : 'Expected in the drawer'}</Text>
          <DrawerBadge drawer={drawer} />
        </Row>
        <Figure>{formatMoney(drawer.counted ?? drawer.expected)}</Figure>
        <Text variant="caption">{`Opened ${formatInstant(drawer.openedAt, 'dayAndTime')} by ${drawer.openedByName}`}</Text>
        {isClosed && (
          <Text variant="caption">{`Closed ${formatInstant(drawer.closedAt, 'dayAndTime')} by ${drawer.closedByName}`}</Text>
        )}
      </Card>
      <UnsyncedSalesNotice storeId={drawer.storeId} />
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
  // A sheet outlives the footer, so that it can explain a refusal after the drawer was closed elsewhere.
  const movementSheet = useRecordSheet(drawerId);
  const [isCounting, setIsCounting] = useState(false);
  const header = (
    <>
      <ScreenHeader title="Cash drawer" />
      <ConnectionBanner />
    </>
  );
  const footer = query.data?.closedAt === null && (
    <Columns>
      <Button label="Cash in or out" variant="secondary" onPress={movementSheet.openSheet} />
      <Button label="Count and close" onPress={() => setIsCounting(true)} />
    </Columns>
  );
  return (
    <Screen isNarrow header={header} footer={footer} onRefresh={query.refetch}>
      {query.data ? (
        <DrawerDetails drawer={query.data} />
      ) : (
        <QueryFallback query={query} skeleton={SKELETON} />
      )}
      {movementSheet.isOpen && (
        <CashMovementSheet
          drawerId={drawerId}
          movements={query.data?.movements}
          {...movementSheet.sheetProps}
        />
      )}
      {isCounting && (
        <CloseDrawerSheet
          drawerId={drawerId}
          storeId={query.data?.storeId}
          onClose={() => setIsCounting(false)}
        />
      )}
    </Screen>
  );
}
