import {useIsFocused, useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {FilterSheet} from './FilterSheet';
import {listFilterLabels, mergeQueuedSales, NO_FILTERS} from './saleFilters';
import {
  Button,
  CardList,
  EmptyView,
  IconButton,
  NoResultsView,
  Notice,
  QueryFallback,
  Row,
  ScopePicker,
  Screen,
  ScreenHeader,
  SearchField,
  Stack,
  TabHeader,
} from '../../../components';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useFormatters, useToday} from '../../../hooks/useFormatters';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {useMembership} from '../../../hooks/useWorkspace';
import {useSales} from '../../../services/api/sales';
import {sizes, useLayout} from '../../../theme';
import {formatRelativeDay, getLocalDate} from '../../../utils/dates';
import {joinParts} from '../../../utils/text';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {buildEntityOptions} from '../../common/labels';
import {SaleRow, useSaleColumns} from '../../common/SaleRows';
import {useQueuedSales} from '../../common/useQueuedSales';

/** A view of the Sales tab, or without `segments` an inner screen. */
export const SalesHistory = observer(function SalesHistory({
  segments,
  initialStoreId = null,
  initialFilters = NO_FILTERS,
}) {
  const openTab = useOpenTab();
  const navigation = useNavigation();
  const {company, stores} = useMembership();
  const {formatInstant} = useFormatters();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [storeId, setStoreId] = useState(initialStoreId);
  const [filters, setFilters] = useState(initialFilters);
  const [isFiltering, setIsFiltering] = useState(false);

  const params = {...filters, storeId, search: useDebouncedValue(search.trim()) || null};
  const query = useSales(params, {enabled: useIsFocused()});
  const sales = mergeQueuedSales(query.data ?? [], useQueuedSales(), params, company);
  const formatTime = instant => formatInstant(instant, 'time');
  const columns = useSaleColumns(formatTime);
  const filterLabels = listFilterLabels(filters);
  const filterCount = filterLabels.length;
  const {isCompact} = useLayout();

  function clearFilters() {
    setSearch('');
    setFilters(NO_FILTERS);
  }

  function renderEmptyView() {
    if (query.data === undefined) {
      return <QueryFallback query={query} />;
    }
    if (params.search || filterCount > 0) {
      return (
        <NoResultsView
          message="No sale matches this search and these filters."
          clearLabel="Show all sales"
          onClear={clearFilters}
        />
      );
    }
    return (
      <EmptyView
        icon="receipt-text-outline"
        sideIcons={['cash', 'credit-card-outline']}
        title="No sales yet"
        message="Every receipt is kept here, newest first.">
        <Button label="Make a sale" icon="plus" onPress={() => openTab('Sales', {view: 'pos'})} />
      </EmptyView>
    );
  }

  const filterNotice = (
    <Notice
      icon="tune-variant"
      message={joinParts(filterLabels)}
      action={{label: 'Show all', onPress: () => setFilters(NO_FILTERS)}}
    />
  );
  const storePicker = (
    <ScopePicker
      label="Store"
      options={buildEntityOptions(stores, 'All stores')}
      value={storeId}
      onChange={setStoreId}
    />
  );
  const header = (
    <>
      {segments ? (
        <TabHeader title="Sales" eyebrow={storePicker} segments={segments} />
      ) : (
        <ScreenHeader title="Sales" eyebrow={storePicker} />
      )}
      <ConnectionBanner />
      <Row gap="sm">
        <Stack flex={1}>
          <SearchField
            label="Search sales"
            placeholder={isCompact ? 'Code or item' : 'Receipt code or product'}
            value={search}
            onChangeText={setSearch}
          />
        </Stack>
        <IconButton
          icon="tune-variant"
          label={filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'}
          size={sizes.field}
          badgeCount={filterCount}
          onPress={() => setIsFiltering(true)}
        />
      </Row>
    </>
  );

  return (
    <Screen header={header} hasOwnList>
      <CardList
        header={filterCount > 0 && filterNotice}
        items={sales}
        columns={columns}
        renderRow={(sale, onPress) => (
          <SaleRow sale={sale} subtitle={`${formatTime(sale.at)} · ${sale.receiptCode}`} onPress={onPress} />
        )}
        getSectionTitle={sale => formatRelativeDay(getLocalDate(sale.at, company), today)}
        onPressItem={sale => navigation.navigate('Receipt', {saleId: sale.id})}
        emptyView={renderEmptyView()}
        onRefresh={query.refetch}
        pagedQuery={query}
      />
      {isFiltering && (
        <FilterSheet filters={filters} onApply={setFilters} onClose={() => setIsFiltering(false)} />
      )}
    </Screen>
  );
});
