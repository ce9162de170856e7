import {View} from 'react-native';

import {createStyles, radii, sizes, spacing, useLayout} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A single choice among a few `options` (`{value, label}`). On a compact screen, labels set the widths. */
export function SegmentedControl({label, options, value, onChange}) {
  const styles = useStyles();
  const {isCompact} = useLayout();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.equalWidth]}>
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                color={isSelected ? 'heading' : 'text'}
                align="center"
                maxFontSizeMultiplier={1.5}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({colors, shadows, isDark}) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: isDark ? colors.surfaceMuted : colors.border,
  },
  target: {flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs, borderRadius: radii.button},
  equalWidth: {flexBasis: 0},
  segment: {flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: 10},
  selectedSegment: {backgroundColor: isDark ? colors.fieldBorder : colors.surface, boxShadow: shadows.card},
}));
