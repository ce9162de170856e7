import {View} from 'react-native';

import {createStyles, radii, spacing, useLayout} from '../theme';
import {Divider} from './Card';
import {TableHeader, TableRow} from './Table';
import {Text} from './Text';
import {useRefreshControl} from './useRefreshControl';
import {VirtualList} from './VirtualList';

/**
 * A virtualized list drawn as a card, or as one card per `getSectionTitle(item)`. Items need an `id`.
 * With `columns` it is a table on the desktop; otherwise `renderRow(item, onPress)` draws each row.
 * With `pagedQuery`, scrolling loads the next page.
 */
export function CardList({
  items,
  renderRow,
  columns,
  onPressItem,
  isItemPressable = () => true,
  getSectionTitle,
  header,
  emptyView,
  onRefresh,
  pagedQuery,
}) {
  const styles = useStyles();
  const {isDesktop, isWide, gutter} = useLayout();
  const refreshControl = useRefreshControl(onRefresh);
  const isTable = isDesktop && columns !== undefined;
  const visibleColumns = columns?.filter(column => isWide || !column.isOptional);

  function renderItem({item, index}) {
    const sectionTitle = getSectionTitle?.(item);
    const isInSection = other => other !== undefined && getSectionTitle?.(other) === sectionTitle;
    const isFirst = !isInSection(items[index - 1]);
    const onPress = onPressItem && isItemPressable(item) ? () => onPressItem(item) : undefined;
    return (
      <>
        {isFirst && sectionTitle !== undefined && (
          <Text
            variant="label"
            color="textMuted"
            role="heading"
            aria-level={2}
            style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}>
            {sectionTitle}
          </Text>
        )}
        <View
          style={[
            styles.item,
            isFirst && styles.firstItem,
            !isInSection(items[index + 1]) && styles.lastItem,
          ]}>
          {isFirst && isTable && <TableHeader columns={visibleColumns} />}
          {(!isFirst || isTable) && <Divider />}
          {isTable ? (
            <TableRow columns={visibleColumns} item={item} onPress={onPress} />
          ) : (
            renderRow(item, onPress)
          )}
        </View>
      </>
    );
  }

  return (
    <VirtualList
      // A list without pressable rows could otherwise not be scrolled by keyboard.
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.id}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyView}
      pagedQuery={pagedQuery}
      refreshControl={refreshControl}
      contentContainerStyle={{paddingHorizontal: gutter, paddingBottom: gutter}}
    />
  );
}

const useStyles = createStyles(({colors}) => ({
  header: {gap: spacing.md, paddingBottom: spacing.md},
  sectionTitle: {paddingBottom: spacing.sm},
  laterSectionTitle: {paddingTop: spacing.lg},
  item: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstItem: {borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  lastItem: {borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
}));
