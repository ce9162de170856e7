import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {AdjustmentShortcuts} from './AdjustmentShortcuts';
import {StockHeader} from './StockHeader';
import {StockQty} from './StockQty';
import {StockValueCard} from './StockValueCard';
import {useStockFilters} from './useStockFilters';
import {useWarehouseParam} from './WarehousePicker';
import {
  CardList,
  ChipGroup,
  ListRow,
  NoResultsView,
  QueryFallback,
  Row,
  Screen,
  Stack,
  Text,
} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useCatalog, usePermission} from '../../hooks/useWorkspace';
import {searchProducts} from '../../services/catalog/catalog';
import {useLayout} from '../../theme';
import {formatCount} from '../../utils/text';
import {ConnectionBanner} from '../common/ConnectionBanner';
import {NoProductsView} from '../common/NoProductsView';
import {ProductImage} from '../common/ProductImage';
import {ProductFinder} from '../common/scanning/ProductFinder';

function useProductColumns(warehouseId) {
  const {formatMoney} = useFormatters();
  const canViewCosts = usePermission('view_costs');
  const renderName = product => (
    <>
      <ProductImage product={product} />
      <Text variant="strong" numberOfLines={2}>
        {product.name}
      </Text>
    </>
  );
  return [
    {title: 'Product', flex: 3, renderCell: renderName},
    {title: 'SKU', flex: 1.2, renderCell: product => product.sku},
    {title: 'Category', flex: 1.2, isOptional: true, renderCell: product => product.category ?? ''},
    canViewCosts && {
      title: 'Cost',
      flex: 1.7,
      isNumeric: true,
      renderCell: product => formatMoney(product.cost),
    },
    {title: 'Price', flex: 1.8, isNumeric: true, renderCell: product => formatMoney(product.price)},
    {
      title: 'Stock',
      flex: 1.4,
      isNumeric: true,
      renderCell: product => <StockQty product={product} warehouseId={warehouseId} />,
    },
  ].filter(Boolean);
}

function StockOverview({warehouseId}) {
  const {isPhone} = useLayout();
  const shortcuts = <AdjustmentShortcuts warehouseId={warehouseId} flex={isPhone ? undefined : 1} />;
  const valueCard = <StockValueCard warehouseId={warehouseId} />;
  return isPhone ? (
    <>
      {shortcuts}
      {valueCard}
    </>
  ) : (
    <Row gap="sm" align="stretch">
      <Stack flex={1}>{valueCard}</Stack>
      <Stack flex={1}>{shortcuts}</Stack>
    </Row>
  );
}

export const StockScreen = observer(function StockScreen({navigation, route}) {
  const {formatMoney} = useFormatters();
  const canViewCosts = usePermission('view_costs');
  const warehouseId = useWarehouseParam();
  const catalogQuery = useCatalog();
  const [search, setSearch] = useState('');

  const catalog = catalogQuery.data;
  const columns = useProductColumns(warehouseId);
  const filters = useStockFilters(catalog?.products, warehouseId);
  const filter = filters.find(({value}) => value === route.params?.filter) ?? filters[0];
  const hasProducts = catalog?.products.length > 0;
  const openProduct = product => navigation.navigate('Product', {productId: product.id});

  function showAllProducts() {
    setSearch('');
    navigation.setParams({filter: undefined});
  }

  function renderEmptyView() {
    if (catalog === undefined) {
      return <QueryFallback query={catalogQuery} />;
    }
    const message = search ? undefined : filter.emptyMessage;
    return hasProducts ? (
      <NoResultsView message={message} clearLabel="Show all products" onClear={showAllProducts} />
    ) : (
      <NoProductsView />
    );
  }

  const header = (
    <>
      <StockHeader warehouseId={warehouseId} />
      <ConnectionBanner />
      {hasProducts && (
        <ProductFinder
          catalog={catalog}
          products={filter.products}
          search={search}
          onSearchChange={setSearch}
          onFindProduct={openProduct}
        />
      )}
    </>
  );
  const listHeader = hasProducts ? (
    <>
      {canViewCosts && search === '' && <StockOverview warehouseId={warehouseId} />}
      <ChipGroup
        label="Show"
        layout="scroll"
        options={filters.map(({value, label, products}) => ({
          value,
          label: `${label} ${formatCount(products.length)}`,
        }))}
        value={filter.value}
        onChange={value => navigation.setParams({filter: value})}
      />
    </>
  ) : null;

  return (
    <Screen header={header} hasOwnList>
      <CardList
        header={listHeader}
        items={searchProducts(filter.products, search)}
        columns={columns}
        renderRow={(product, onPress) => (
          <ListRow
            leading={<ProductImage product={product} height={44} />}
            title={product.name}
            subtitle={`${product.sku} · ${formatMoney(product.price)}`}
            trailing={<StockQty product={product} warehouseId={warehouseId} />}
            onPress={onPress}
          />
        )}
        onPressItem={openProduct}
        emptyView={renderEmptyView()}
        onRefresh={catalogQuery.refetch}
      />
    </Screen>
  );
});
