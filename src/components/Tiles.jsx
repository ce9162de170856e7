import {createStyles, radii, spacing, useLayout} from '../theme';
import {Icon, IconTile} from './Icon';
import {Row} from './Layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** Holds ShortcutTiles: in one line, or two to a line with large text. */
export function ShortcutRow({flex, children}) {
  const styles = useStyles();
  return (
    <Row canWrap gap="sm" align="stretch" flex={flex} style={styles.row}>
      {children}
    </Row>
  );
}

export function ShortcutTile({label, icon, tone, onPress}) {
  const styles = useStyles();
  const {hasLargeText} = useLayout();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, hasLargeText && styles.wideTile]}>
      <IconTile icon={icon} tone={tone} />
      <Text variant="label" align="center" maxFontSizeMultiplier={hasLargeText ? 2 : 1.2}>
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
  row: {alignContent: 'stretch'},
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  wideTile: {flexBasis: '40%'},
  selectedTile: {borderColor: colors.primary, backgroundColor: colors.primaryTint},
}));
