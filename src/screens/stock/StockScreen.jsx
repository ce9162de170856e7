import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {AdjustmentShortcuts} from './AdjustmentShortcuts';
import {StockQty} from './StockQty';
import {StockValueCard} from './StockValueCard';
import {useStockFilters} from './useStockFilters';
import {useOwnWarehouses} from './useWarehouses';
import {
  Button,
  CardList,
  ChipGroup,
  IconButton,
  ListRow,
  NoResultsView,
  QueryFallback,
  Row,
  ScopePicker,
  Screen,
  Stack,
  TabHeader,
  Text,
} from '../../components';
import {useFormatters} from '../../hooks/useFormatters';
import {useCatalog, usePermission} from '../../hooks/useWorkspace';
import {searchProducts} from '../../services/catalog/catalog';
import {useLayout} from '../../theme';
import {formatCount} from '../../utils/text';
import {ConnectionBanner} from '../common/ConnectionBanner';
import {buildEntityOptions} from '../common/labels';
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
    {title: 'Category', flex: 1.2, renderCell: product => product.category ?? ''},
    canViewCosts && {title: 'Cost', isNumeric: true, renderCell: product => formatMoney(product.cost)},
    {title: 'Price', isNumeric: true, renderCell: product => formatMoney(product.price)},
    {
      title: 'Stock',
      flex: 1.3,
      isNumeric: true,
      renderCell: product => <StockQty product={product} warehouseId={warehouseId} />,
    },
  ].filter(Boolean);
}

function StockOverview({warehouseId}) {
  const {isPhone} = useLayout();
  const shortcuts = <AdjustmentShortcuts warehouseId={warehouseId} />;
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
  const {isCompact, isDesktop} = useLayout();
  const {formatMoney} = useFormatters();
  const canManageProducts = usePermission('manage_products');
  const canViewCosts = usePermission('view_costs');
  const warehouses = useOwnWarehouses();
  const catalogQuery = useCatalog();
  const [search, setSearch] = useState('');

  const catalog = catalogQuery.data;
  const warehouseId = warehouses.find(({id}) => id === route.params?.warehouseId)?.id;
  const columns = useProductColumns(warehouseId);
  const filters = useStockFilters(catalog?.products, warehouseId);
  const filter = filters.find(({value}) => value === route.params?.filter) ?? filters[0];
  const hasProducts = catalog?.products.length > 0;
  const openProduct = product => navigation.navigate('Product', {productId: product.id});
  const addProductProps = {
    icon: 'plus',
    label: 'New product',
    onPress: () => navigation.navigate('ProductForm'),
  };
  const openCategories = () => navigation.navigate('Categories');
  const openImport = () => navigation.navigate('ProductImport', {warehouseId});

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
      <TabHeader
        title="Stock"
        eyebrow={
          <ScopePicker
            label="Warehouse"
            options={buildEntityOptions(warehouses, 'All warehouses')}
            value={warehouseId ?? null}
            onChange={id => navigation.setParams({warehouseId: id ?? undefined})}
          />
        }>
        <IconButton
          icon="history"
          label="Stock history"
          onPress={() => navigation.navigate('StockHistory', {warehouseId})}
        />
        {canManageProducts && !isCompact && (
          <>
            <IconButton icon="shape-outline" label="Categories" onPress={openCategories} />
            <IconButton icon="tray-arrow-down" label="Import products" onPress={openImport} />
          </>
        )}
        {canManageProducts &&
          (isDesktop ? <Button isSmall {...addProductProps} /> : <IconButton {...addProductProps} />)}
      </TabHeader>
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
      {canManageProducts && isCompact && search === '' && (
        <Row canWrap gap="sm">
          <Button isSmall flex={1} variant="secondary" label="Categories" onPress={openCategories} />
          <Button isSmall flex={1} variant="secondary" label="Import products" onPress={openImport} />
        </Row>
      )}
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
