import {memo, useCallback, useEffect, useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {CART_BAR_CLEARANCE} from './CartBar';
import {ProductTile, TILE_MARGIN} from './ProductTile';
import {LoadingView, Row, Skeleton, useRefreshControl} from '../../../components';
import {VirtualList} from '../../../components/VirtualList';
import {sizes, useLayout} from '../../../theme';
import {useCartPanelWidth} from '../checkout/CartPanel';

const PREFERRED_TILE_WIDTH = 185;
const DRAW_DISTANCE = 180;
// Every tile drawn beyond the viewport is rendered again by each keystroke.
const SEARCH_DRAW_DISTANCE = 40;

function useColumnCount() {
  const {width, fontScale} = useWindowDimensions();
  const {isDesktop} = useLayout();
  const gridWidth = width - useCartPanelWidth() - (isDesktop ? sizes.sidebar : 0);
  return Math.max(1, Math.round(gridWidth / (PREFERRED_TILE_WIDTH * Math.max(fontScale, 1))));
}

export function GridSkeleton() {
  const columnCount = useColumnCount();
  return (
    <LoadingView>
      {[0, 1, 2].map(rowIndex => (
        <Row key={rowIndex} gap="md">
          {Array.from({length: columnCount}, (_, index) => (
            <Skeleton key={index} flex={1} height={156} />
          ))}
        </Row>
      ))}
    </LoadingView>
  );
}

/** The tiles of `products`, which match `category` and `search`. A change of either scrolls to the top. */
export const ProductGrid = memo(function ProductGrid({
  products,
  category,
  search,
  store,
  emptyView,
  onRefresh,
}) {
  const {gutter, isPhone} = useLayout();
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [category, search]);
  const columnCount = useColumnCount();
  const renderTile = useCallback(
    ({item}) => <ProductTile product={item} store={store} isRow={columnCount === 1} />,
    [store, columnCount],
  );

  return (
    <VirtualList
      ref={listRef}
      data={products}
      numColumns={columnCount}
      drawDistance={search === '' ? DRAW_DISTANCE : SEARCH_DRAW_DISTANCE}
      renderItem={renderTile}
      keyExtractor={product => product.id}
      ListEmptyComponent={<View style={styles.emptyView}>{emptyView}</View>}
      refreshControl={useRefreshControl(onRefresh)}
      style={styles.list}
      contentContainerStyle={{
        paddingHorizontal: gutter - TILE_MARGIN,
        paddingBottom: isPhone ? CART_BAR_CLEARANCE : gutter,
      }}
    />
  );
});

const styles = StyleSheet.create({
  list: {marginTop: -TILE_MARGIN},
  emptyView: {padding: TILE_MARGIN},
});
