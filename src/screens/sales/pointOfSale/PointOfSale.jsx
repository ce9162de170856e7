import {useIsFocused, useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useCallback, useEffect, useMemo, useState} from 'react';

import {CartBar} from './CartBar';
import {HeldCartsNotice} from './HeldCarts';
import {GridSkeleton, ProductGrid} from './ProductGrid';
import {
  ChipGroup,
  IconButton,
  NoResultsView,
  QueryFallback,
  Row,
  ScopePicker,
  Screen,
  TabHeader,
} from '../../../components';
import {useAppStore} from '../../../hooks/useAppStore';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useSellingStore} from '../../../hooks/useSellingStore';
import {useCatalog, useMembership, useWorkspace} from '../../../hooks/useWorkspace';
import {listCategories, searchProducts} from '../../../services/catalog/catalog';
import {useLayout} from '../../../theme';
import {ConnectionBanner} from '../../common/ConnectionBanner';
import {buildEntityOptions} from '../../common/labels';
import {NoProductsView} from '../../common/NoProductsView';
import {ProductFinder} from '../../common/scanning/ProductFinder';
import {CartPanel} from '../checkout/CartPanel';
import {DrawerNotice} from '../drawer/DrawerNotice';

// Longer than a scanner's pause between keys, so that a scan into the search field leaves the grid as it is.
const GRID_SEARCH_DELAY_MS = 40;

/** On the phone, opens the receipt of a sale that was completed while the app was closing. */
const ReceiptRedirect = observer(function ReceiptRedirect() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {receiptSaleId} = useWorkspace().checkout;
  useEffect(() => {
    if (isFocused && receiptSaleId !== null) {
      navigation.navigate('Checkout');
    }
  }, [isFocused, navigation, receiptSaleId]);
  return null;
});

export const PointOfSale = observer(function PointOfSale({segments}) {
  const navigation = useNavigation();
  const {isPhone} = useLayout();
  const {preferences} = useAppStore();
  const {stores} = useMembership();
  const {cart, checkout, catalogSync} = useWorkspace();
  const store = useSellingStore();
  const catalogQuery = useCatalog();
  const [search, setSearch] = useState('');
  const [chosenCategory, setChosenCategory] = useState(null);

  const allProducts = catalogQuery.data?.products;
  const products = useMemo(() => allProducts?.filter(product => !product.archived) ?? [], [allProducts]);
  const categories = useMemo(() => listCategories(products), [products]);
  const gridSearch = useDebouncedValue(search, GRID_SEARCH_DELAY_MS);
  // A search covers every category.
  const category = gridSearch === '' && categories.includes(chosenCategory) ? chosenCategory : null;
  const visibleProducts = useMemo(
    () =>
      category
        ? products.filter(product => product.category === category)
        : searchProducts(products, gridSearch),
    [products, category, gridSearch],
  );

  // With a stable handler, a keystroke or a sale does not render the category chips again.
  const selectCategory = useCallback(value => {
    setChosenCategory(value);
    setSearch('');
  }, []);

  function addFoundProduct(product) {
    if (product.archived) {
      return {tone: 'warning', message: `${product.name} is no longer for sale`};
    }
    const refusalMessage = checkout.addToCart(product);
    if (refusalMessage) {
      return {tone: 'warning', message: refusalMessage};
    }
    return {
      tone: 'success',
      message: `Added ${product.name}`,
      detail: `${cart.getQty(product.id)} in the cart`,
    };
  }

  function renderEmptyView() {
    if (allProducts === undefined) {
      return <QueryFallback query={catalogQuery} skeleton={<GridSkeleton />} />;
    }
    return products.length === 0 ? <NoProductsView /> : <NoResultsView onClear={() => setSearch('')} />;
  }

  const header = (
    <>
      <TabHeader
        title="Sales"
        eyebrow={
          <ScopePicker
            label="Selling in"
            options={buildEntityOptions(stores)}
            value={store.id}
            onChange={preferences.selectSellingStore}
          />
        }
        segments={segments}
        isBesidePanel>
        <IconButton icon="cash-register" label="Cash up" onPress={() => navigation.navigate('DayEnd')} />
      </TabHeader>
      <ConnectionBanner />
      <DrawerNotice store={store} />
      <HeldCartsNotice />
      {allProducts && (
        <ProductFinder
          catalog={catalogQuery.data}
          products={products}
          search={search}
          onSearchChange={setSearch}
          onFindProduct={addFoundProduct}
        />
      )}
      {categories.length > 0 && (
        <ChipGroup
          label="Category"
          layout="scroll"
          options={[{value: null, label: 'All'}, ...categories.map(name => ({value: name, label: name}))]}
          value={category}
          onChange={selectCategory}
        />
      )}
    </>
  );

  return (
    <Row flex={1} align="stretch">
      <Screen header={header} hasOwnList>
        <ProductGrid
          products={visibleProducts}
          filterKey={category ?? gridSearch}
          store={store}
          emptyView={visibleProducts.length === 0 ? renderEmptyView() : null}
          onRefresh={catalogSync.refreshCatalog}
        />
        {isPhone && <CartBar />}
      </Screen>
      {isPhone ? <ReceiptRedirect /> : <CartPanel />}
    </Row>
  );
});
