import {createContext, useContext} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {selectLayout} from './layout';
import {darkTheme, lightTheme} from './tokens';

export * from './tokens';

/**
 * A color that has a matching tint, such as `success` and `successTint`.
 * @typedef {'primary' | 'success' | 'warning' | 'danger' | 'indigo' | 'teal' | 'rose' | 'neutral'} Tone
 */

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** @param {Tone} tone */
export function useTint(tone) {
  return useTheme().colors[`${tone}Tint`];
}

/** Return a hook that gives the style sheet which `buildStyles(theme)` describes for the current theme. */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}

export function useLayout() {
  return selectLayout(useWindowDimensions());
}
