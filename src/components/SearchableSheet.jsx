import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {BottomSheet} from './BottomSheet';
import {NoResultsView} from './EmptyView';
import {SearchField} from './TextField';
import {VirtualList} from './VirtualList';

/** A sheet with a search field over the virtualized list that `findItems(search)` returns. */
export function SearchableSheet({findItems, getKey, renderItem, ...sheetProps}) {
  const [search, setSearch] = useState('');
  return (
    <BottomSheet hasOwnList {...sheetProps}>
      <View style={styles.search}>
        <SearchField label="Search" value={search} onChangeText={setSearch} />
      </View>
      <VirtualList
        data={findItems(search)}
        renderItem={({item}) => renderItem(item)}
        keyExtractor={getKey}
        ListEmptyComponent={<NoResultsView onClear={() => setSearch('')} />}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
