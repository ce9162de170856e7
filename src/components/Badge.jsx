import {View} from 'react-native';

import {createStyles, radii, spacing, useTint} from '../theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {formatCount} from '../utils/text';

export function StatusBadge({label, tone = 'neutral', icon}) {
  const styles = useStyles();
  return (
    <View style={[styles.status, {backgroundColor: useTint(tone)}]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="badge" color={tone}>
        {label}
      </Text>
    </View>
  );
}

/** A number in a blue circle. Renders nothing for 0. */
export function CountBadge({count, size = 20, style}) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.count, {minWidth: size, minHeight: size}, style]}>
      <Text variant="badge" color="onFill" maxFontSizeMultiplier={1.3}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  status: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryFill,
  },
}));
