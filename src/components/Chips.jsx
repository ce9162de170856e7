import {memo} from 'react';
import {ScrollView, View} from 'react-native';

import {createStyles, radii, sizes, spacing, useLayout} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const Chip = memo(function Chip({label, value, isSelected, layout, onSelect}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect(value)}
      style={[
        styles.target,
        layout === 'stretch' && styles.stretched,
        layout === 'scroll' && styles.scrolled,
      ]}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text
          variant="label"
          color={isSelected ? 'surface' : 'text'}
          numberOfLines={layout === 'scroll' ? 1 : 2}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

/**
 * A single choice among `options` (`{value, label}`). `layout` is 'wrap', 'stretch' to fill the width,
 * or 'scroll' for one line that runs to the edges of the screen.
 */
export function ChipGroup({label, options, value, onChange, layout = 'wrap'}) {
  const styles = useStyles();
  const {gutter} = useLayout();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, layout !== 'scroll' && styles.wrappingGroup]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          value={option.value}
          isSelected={option.value === value}
          layout={layout}
          onSelect={onChange}
        />
      ))}
    </View>
  );
  if (layout !== 'scroll') {
    return group;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, {marginHorizontal: -gutter}]}
      contentContainerStyle={{paddingHorizontal: gutter}}>
      {group}
    </ScrollView>
  );
}

// A chip is 36 high inside a 44 high touch target; the negative margins cancel the difference.
const useStyles = createStyles(({colors}) => ({
  group: {flexDirection: 'row', columnGap: spacing.sm},
  wrappingGroup: {flexWrap: 'wrap', marginVertical: -spacing.xs},
  scroller: {flexGrow: 0, flexShrink: 0, marginVertical: -spacing.xs},
  target: {
    maxWidth: '100%',
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    outlineOffset: -2,
  },
  stretched: {flexGrow: 1},
  scrolled: {maxWidth: 280},
  chip: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: {borderColor: colors.heading, backgroundColor: colors.heading},
}));
