import {FlashList} from '@shopify/flash-list';
import {useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {ActivityIndicator, Keyboard, View} from 'react-native';

import {spacing} from '../theme';
import {ErrorNotice} from './Notice';
import {useScrollToTopRequest} from './useScrollToTopRequest';

// New rows appear at the top of live lists and must come into view, not be scrolled past.
const SCROLL_ANCHORING = {disabled: true};
const CELL_DATA_SET = {listCell: true};

/**
 * react-native-web calls `onLayout` from a timer. If the list has shrunk by then, the handler from before
 * the timer names an index that no longer exists, and FlashList throws.
 */
function Cell({index, onLayout, ref, style, children}) {
  const latestHandler = useRef(onLayout);
  useLayoutEffect(() => {
    latestHandler.current = onLayout;
  }, [onLayout]);
  return (
    <View
      ref={ref}
      // A reused cell keeps its position in the document, so web/page.css has the browser read cells by `index`.
      dataSet={CELL_DATA_SET}
      style={[style, {readingOrder: String(index)}]}
      onLayout={event => latestHandler.current(event)}>
      {children}
    </View>
  );
}

function NextPageStatus({query}) {
  return (
    <View style={{paddingTop: spacing.md}}>
      {query.isFetchingNextPage && <ActivityIndicator accessibilityLabel="Loading more" />}
      {query.isFetchNextPageError && <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />}
    </View>
  );
}

/**
 * Takes the props of FlashList. With `pagedQuery`, scrolling loads the next page.
 *
 * Do not derive `data` from `useDeferredValue` or a transition: FlashList
 * changes its layouts while rendering, and throws if React then interrupts that render.
 */
export function VirtualList({ref, pagedQuery, ...props}) {
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);
  useScrollToTopRequest(() => listRef.current.scrollToTop({animated: true}));
  // React Query keeps a property current only if it is read while rendering.
  const isRefetching = pagedQuery?.isRefetching;

  async function loadNextPage() {
    // `fetchNextPage` would cancel a refetch, and the rows above would stay out of date.
    if (isRefetching) {
      await pagedQuery.refetch({cancelRefetch: false});
    }
    if (pagedQuery.hasNextPage) {
      pagedQuery.fetchNextPage({cancelRefetch: false});
    }
  }

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      // With `keyboardDismissMode`, react-native-web would blur a search field whenever its results scroll.
      onScrollBeginDrag={Keyboard.dismiss}
      ListFooterComponent={pagedQuery && <NextPageStatus query={pagedQuery} />}
      onEndReached={pagedQuery && loadNextPage}
      {...props}
    />
  );
}
