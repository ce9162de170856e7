import {NavigationContainer} from '@react-navigation/native';

import {fonts, useTheme} from '../theme';

const NAVIGATION_FONTS = {
  regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
  medium: {fontFamily: fonts.semibold, fontWeight: 'normal'},
  bold: {fontFamily: fonts.semibold, fontWeight: 'normal'},
  heavy: {fontFamily: fonts.bold, fontWeight: 'normal'},
};
const DOCUMENT_TITLE = {formatter: options => [options?.title, 'Shoplark'].filter(Boolean).join(' · ')};

export function NavigationRoot({linking, children}) {
  const {colors, isDark} = useTheme();
  const theme = {
    dark: isDark,
    fonts: NAVIGATION_FONTS,
    colors: {...colors, card: colors.surface, notification: colors.danger},
  };
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={DOCUMENT_TITLE}>
      {children}
    </NavigationContainer>
  );
}
