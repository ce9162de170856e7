import {createContext, useContext} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';

import {createStyles, maxFontScales, typography} from '../theme';

const DEFAULT_COLORS = {body: 'text', label: 'text', badge: 'text', caption: 'textMuted', axis: 'textMuted'};

/** Limits the font scale of all text inside, in place of each variant's own limit. */
export const MaxFontScaleContext = createContext(null);

/** `variant` names a style in `typography`, and `color` a color of the theme. */
export function Text({variant = 'body', color, align, isTabular = false, style, ...textProps}) {
  const colorStyles = useColorStyles();
  const maxFontScale = useContext(MaxFontScaleContext) ?? maxFontScales[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.text,
        styles[variant],
        colorStyles[color ?? DEFAULT_COLORS[variant] ?? 'heading'],
        align && {textAlign: align},
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

// react-native-web would parse an inline color again on every render.
const useColorStyles = createStyles(({colors}) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, {color}])),
);

const styles = StyleSheet.create({
  ...typography,
  text: {flexShrink: 1},
  // A number is never truncated to make room for its neighbor.
  tabular: {fontVariant: ['tabular-nums'], flexShrink: 0, maxWidth: '100%'},
});
