import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../theme';
import {Icon} from './Icon';
import {OptionSheet} from './OptionSheet';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** An eyebrow that names the selected one of `options`, and lets the user change it if there are several. */
export function ScopePicker({label, prefix = '', options, value, onChange}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = (options.find(option => option.value === value) ?? options[0]).label;
  const caption = (
    <Text variant="caption" numberOfLines={1}>
      {prefix + selectedLabel}
    </Text>
  );
  if (options.length === 1) {
    return caption;
  }
  return (
    <>
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={styles.scopeButton}>
        {caption}
        <Icon name="chevron-down" size={16} color="textMuted" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The padding extends the touch target over the title below, and the margin takes that space back.
  scopeButton: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: 26,
    marginBottom: -26,
    borderRadius: spacing.sm,
  },
});
