import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {BottomSheet} from './BottomSheet';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {SearchableSheet} from './SearchableSheet';
import {filterBySearch, normalizeSearchText} from '../utils/text';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

/** @typedef {{value: any, label: string, detail?: string, keywords?: string}} Option */

function getSearchText({label, detail = '', keywords = ''}) {
  return normalizeSearchText(`${label} ${detail} ${keywords}`);
}

/** Picks one of `options`. A long list is searchable, and starts with the selected option. */
export function OptionSheet({title, options, value, onChange, onClose}) {
  function renderOption(option) {
    const isSelected = option.value === value;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        aria-label={[option.label, option.detail].filter(Boolean).join(', ')}
        title={option.label}
        subtitle={option.detail}
        trailing={isSelected ? <Icon name="check-circle" color="primary" /> : <View />}
        onPress={() => {
          onChange(option.value);
          onClose();
        }}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        <View role="radiogroup" aria-label={title} style={styles.shortList}>
          {options.map(option => (
            <View key={String(option.value)}>{renderOption(option)}</View>
          ))}
        </View>
      </BottomSheet>
    );
  }

  const orderedOptions = [
    ...options.filter(option => option.value === value),
    ...options.filter(option => option.value !== value),
  ];
  return (
    <SearchableSheet
      title={title}
      findItems={search => filterBySearch(orderedOptions, search, getSearchText)}
      getKey={option => String(option.value)}
      renderItem={renderOption}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  shortList: {marginHorizontal: -spacing.lg},
});
