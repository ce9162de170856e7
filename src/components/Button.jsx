import {ActivityIndicator} from 'react-native';

import {createStyles, radii, sizes, spacing, useTheme} from '../theme';
import {CountBadge} from './Badge';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'onFill',
  danger: 'onFill',
  secondary: 'heading',
  destructive: 'danger',
  plain: 'textMuted',
};

/**
 * `variant` is 'primary', 'secondary', 'destructive' (leads to a confirmation) or 'danger' (confirms).
 * While `isLoading`, presses are ignored.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading = false,
  isSmall = false,
  flex,
  onPress,
  ...touchableProps
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], isSmall && styles.smallButton, flex && {flexGrow: flex}]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A square button. `label` is its accessible name; `variant` is 'secondary', 'primary' or 'plain'. */
export function IconButton({
  icon,
  label,
  variant = 'secondary',
  size = sizes.touchTarget,
  badgeCount = 0,
  ...touchableProps
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.iconButton, styles[variant], {width: size, height: size}]}
      {...touchableProps}>
      <Icon name={icon} color={LABEL_COLORS[variant]} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

/** A button that looks like a link. Its touch target overlaps the space around it. */
export function TextButton({label, color = 'primary', variant = 'label', ...touchableProps}) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.textButton} {...touchableProps}>
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => {
  const outlined = {backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border};
  return {
    button: {
      minHeight: sizes.button,
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.button,
    },
    smallButton: {minHeight: sizes.touchTarget},
    label: {fontSize: 16},
    primary: {backgroundColor: colors.primaryFill},
    danger: {backgroundColor: colors.dangerFill},
    secondary: outlined,
    destructive: outlined,
    iconButton: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.button},
    badge: {position: 'absolute', top: -5, right: -5},
    textButton: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      marginVertical: -spacing.md,
      marginHorizontal: -spacing.sm,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.field,
    },
  };
});
