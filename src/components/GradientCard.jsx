import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {createStyles, radii, spacing, useTheme} from '../theme';
import {Stack} from './Layout';

/** The blue card that carries a screen's main figure. Its text uses the color `onFill`. */
export function GradientCard({children, style, ...stackProps}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const gradientId = useId();
  return (
    <Stack style={[styles.card, style]} {...stackProps}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Stack>
  );
}

const useStyles = createStyles(({colors, shadows}) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.primary,
  },
  background: {borderRadius: radii.sheet, overflow: 'hidden'},
}));
