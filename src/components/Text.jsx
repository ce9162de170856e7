import {createContext, useContext} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';

import {maxFontScales, typography, useTheme} from '../theme';

const DEFAULT_COLORS = {body: 'text', label: 'text', badge: 'text', caption: 'textMuted', axis: 'textMuted'};

/** Limits the font scale of all text inside, in place of each variant's own limit. */
export const MaxFontScaleContext = createContext(null);

/** `variant` names a style in `typography`, and `color` a color of the theme. */
export function Text({variant = 'body', color, align, isTabular = false, style, ...textProps}) {
  const {colors} = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext) ?? maxFontScales[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        styles[variant],
        {color: colors[color ?? DEFAULT_COLORS[variant] ?? 'heading'], textAlign: align},
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: {flexShrink: 1},
  // A number is never truncated to make room for its neighbor.
  tabular: {fontVariant: ['tabular-nums'], flexShrink: 0, maxWidth: '100%'},
});
