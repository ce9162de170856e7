import {createStyles, radii, spacing} from '../theme';
import {Icon, IconTile} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** One of a row of shortcuts. */
export function ShortcutTile({label, icon, tone, onPress}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <Text variant="label" align="center" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One of a row of mutually exclusive choices. */
export function ChoiceTile({label, icon, isSelected, onPress}) {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}>
      <Icon name={icon} color={color} />
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedTile: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
}));
