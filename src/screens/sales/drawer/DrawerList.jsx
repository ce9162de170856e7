import {useNavigation} from '@react-navigation/native';

import {DrawerBadge} from './DrawerBadge';
import {DrawerNotice} from './DrawerNotice';
import {UnsyncedSalesNotice} from './UnsyncedSalesNotice';
import {
  Card,
  CardList,
  EmptyView,
  ErrorNotice,
  IconTile,
  ListRow,
  QueryFallback,
  Screen,
  SwitchField,
} from '../../../components';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePermission} from '../../../hooks/useWorkspace';
import {useCashDrawers} from '../../../services/api/cashDrawers';
import {updateStore} from '../../../services/api/companies';
import {QUERY_ROOTS} from '../../../services/api/queryKeys';
import {useApiMutation} from '../../../services/api/useApiMutation';
import {useLayout} from '../../../theme';

function DrawerSetting({store}) {
  const saveStore = useApiMutation(updateStore, [QUERY_ROOTS.account]);
  return (
    <Card gap="md">
      <SwitchField
        label="Count cash in this store"
        value={saveStore.isPending ? saveStore.variables.usesCashDrawer : Boolean(store.usesCashDrawer)}
        onChange={usesCashDrawer => saveStore.mutate({id: store.id, usesCashDrawer})}
      />
      <ErrorNotice error={saveStore.error} />
    </Card>
  );
}

export function DrawerList({header, store}) {
  const navigation = useNavigation();
  const {formatInstant, formatMoney} = useFormatters();
  const {isDesktop} = useLayout();
  const isOwner = usePermission('manage_company');
  const query = useCashDrawers(store.id);

  const renderRow = (drawer, onPress) => (
    <ListRow
      leading={<IconTile icon="cash-register" tone={drawer.closedAt ? 'neutral' : 'primary'} />}
      title={formatInstant(drawer.openedAt, 'dayAndTime')}
      subtitle={
        drawer.closedAt
          ? `${formatMoney(drawer.counted)} counted`
          : `${formatMoney(drawer.expected)} expected`
      }
      trailing={<DrawerBadge drawer={drawer} />}
      onPress={onPress}
    />
  );
  const columns = [
    {title: 'Opened', flex: 1.2, renderCell: drawer => formatInstant(drawer.openedAt, 'dayAndTime')},
    {title: 'Counted by', flex: 1.2, renderCell: drawer => drawer.closedByName ?? ''},
    {title: 'Cash sales', isNumeric: true, renderCell: drawer => formatMoney(drawer.cashSales)},
    {title: 'Expected', isNumeric: true, renderCell: drawer => formatMoney(drawer.expected)},
    {title: 'Counted', isNumeric: true, renderCell: ({counted}) => (counted ? formatMoney(counted) : '')},
    {title: 'Result', flex: 1.2, isNumeric: true, renderCell: drawer => <DrawerBadge drawer={drawer} />},
  ];
  const message =
    store.usesCashDrawer || isOwner
      ? 'Open the drawer in the morning and count it at night, to see whether cash is short.'
      : 'The owner can turn on cash counts for this store.';

  return (
    <Screen isNarrow={!isDesktop} hasOwnList header={header}>
      <CardList
        header={
          <>
            {isOwner && <DrawerSetting store={store} />}
            <DrawerNotice store={store} />
            {query.data?.length > 0 && <UnsyncedSalesNotice storeId={store.id} />}
          </>
        }
        items={query.data ?? []}
        columns={columns}
        renderRow={renderRow}
        onPressItem={drawer => navigation.navigate('CashDrawer', {drawerId: drawer.id})}
        emptyView={
          query.data ? (
            <EmptyView
              icon="cash-register"
              sideIcons={['cash', 'calculator-variant-outline']}
              title="No counts yet"
              message={message}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        onRefresh={query.refetch}
        pagedQuery={query}
      />
    </Screen>
  );
}
