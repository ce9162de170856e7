import {autorun} from 'mobx';
import {memo, useCallback, useEffect, useMemo, useRef, useState} from 'react';

import {GridSkeleton, ProductGrid} from './ProductGrid';
import {ChipGroup, NoResultsView, QueryFallback, Stack} from '../../../components';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {useCatalog, useWorkspace} from '../../../hooks/useWorkspace';
import {createIncrementalSearch, listCategories} from '../../../services/catalog/catalog';
import {spacing, useLayout} from '../../../theme';
import {formatCount} from '../../../utils/text';
import {NoProductsView} from '../../common/NoProductsView';
import {ProductFinder} from '../../common/scanning/ProductFinder';

// Longer than a scanner's pause between keys, so that a scan into the search field leaves the grid as it is.
const GRID_SEARCH_DELAY_MS = 40;

function ToolbarRow({children}) {
  const {gutter} = useLayout();
  return <Stack style={{paddingHorizontal: gutter, paddingBottom: spacing.md}}>{children}</Stack>;
}

const CategoryChips = memo(function CategoryChips({categories, value, onChange}) {
  const options = [{value: null, label: 'All'}, ...categories.map(name => ({value: name, label: name}))];
  return (
    <ToolbarRow>
      <ChipGroup label="Category" layout="scroll" options={options} value={value} onChange={onChange} />
    </ToolbarRow>
  );
});

/** The category chips and the grid of those `products` that match `search` or the chosen category. */
function FilteredProducts({products, search, onSearchChange, emptyView, store}) {
  const {catalogSync} = useWorkspace();
  const [chosenCategory, setChosenCategory] = useState(null);
  const categories = useMemo(() => listCategories(products), [products]);
  const findMatches = useMemo(() => createIncrementalSearch(products), [products]);
  const gridSearch = useDebouncedValue(search, GRID_SEARCH_DELAY_MS);
  // A search covers every category.
  const category = gridSearch === '' && categories.includes(chosenCategory) ? chosenCategory : null;
  const visibleProducts = useMemo(
    () => (category ? products.filter(product => product.category === category) : findMatches(gridSearch)),
    [products, category, findMatches, gridSearch],
  );

  const selectCategory = useCallback(
    value => {
      setChosenCategory(value);
      onSearchChange('');
    },
    [onSearchChange],
  );

  return (
    <>
      {categories.length > 0 && (
        <CategoryChips categories={categories} value={category} onChange={selectCategory} />
      )}
      <ProductGrid
        products={visibleProducts}
        category={category}
        search={gridSearch}
        store={store}
        emptyView={visibleProducts.length === 0 ? emptyView : null}
        onRefresh={catalogSync.refreshCatalog}
      />
    </>
  );
}

/** Finds products for the cart. It holds the search text, so a keystroke renders nothing above it again. */
export function ProductBrowser({store}) {
  const {cart, checkout} = useWorkspace();
  const catalogQuery = useCatalog();
  const [search, setSearch] = useState('');
  const allProducts = catalogQuery.data?.products;
  const products = useMemo(() => allProducts?.filter(product => !product.archived) ?? [], [allProducts]);

  const finderRef = useRef(null);
  // What was said about one sale's scans must not be read as being about the next.
  useEffect(
    () =>
      autorun(() => {
        if (checkout.receiptSaleId !== null) {
          finderRef.current?.dismissNotices();
        }
      }),
    [checkout],
  );

  function addFoundProduct(product) {
    if (product.archived) {
      return {tone: 'warning', message: `${product.name} is no longer for sale`};
    }
    const refusalMessage = checkout.addToCart(product);
    if (refusalMessage) {
      return {tone: 'warning', message: refusalMessage};
    }
    const message = `Added ${product.name}`;
    const cartQty = cart.getQty(product.id);
    const availableQty = Math.max(checkout.getAvailableQty(product, store), 0);
    const detail = `${formatCount(cartQty)} in the cart`;
    return cartQty > availableQty
      ? {tone: 'warning', message, detail: `${detail}, but ${formatCount(availableQty)} in stock`}
      : {tone: 'success', message, detail};
  }

  function renderEmptyView() {
    if (allProducts === undefined) {
      return <QueryFallback query={catalogQuery} skeleton={<GridSkeleton />} />;
    }
    return products.length === 0 ? <NoProductsView /> : <NoResultsView onClear={() => setSearch('')} />;
  }

  return (
    <>
      {allProducts && (
        <ToolbarRow>
          <ProductFinder
            ref={finderRef}
            catalog={catalogQuery.data}
            products={products}
            search={search}
            onSearchChange={setSearch}
            onFindProduct={addFoundProduct}
          />
        </ToolbarRow>
      )}
      <FilteredProducts
        products={products}
        search={search}
        onSearchChange={setSearch}
        emptyView={renderEmptyView()}
        store={store}
      />
    </>
  );
}
