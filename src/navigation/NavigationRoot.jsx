import {NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {useState} from 'react';

import {useAppStore} from '../hooks/useAppStore';
import {fonts, useTheme} from '../theme';

const NAVIGATION_FONTS = {
  regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
  medium: {fontFamily: fonts.semibold, fontWeight: 'normal'},
  bold: {fontFamily: fonts.semibold, fontWeight: 'normal'},
  heavy: {fontFamily: fonts.bold, fontWeight: 'normal'},
};
const DOCUMENT_TITLE = {formatter: options => [options?.title, 'Shoplark'].filter(Boolean).join(' · ')};

/**
 * The container of one sign-in state's screens. Only the first one after launch opens the link or address
 * that the app was started with; later ones, as after an approval or a switch of company, open `homeRouteName`.
 */
export function NavigationRoot({linking, homeRouteName, children}) {
  const store = useAppStore();
  const {preferences, session} = store;
  const navigationRef = useNavigationContainerRef();
  const {colors, isDark} = useTheme();
  const [initialState] = useState(() =>
    store.hasOpenedLaunchLink ? {routes: [{name: homeRouteName}]} : undefined,
  );

  function handleReady() {
    store.markLaunchLinkOpened();
    if (session.status === 'signedIn' && preferences.pendingInviteCode !== null) {
      navigationRef.navigate('Join', {code: preferences.pendingInviteCode});
    }
  }

  /** The code is kept while Join is open, because Android can kill the app while the camera is in front. */
  function handleStateChange({routes}) {
    if (session.status === 'signedIn' && !routes.some(({name}) => name === 'Join')) {
      preferences.setPendingInviteCode(null);
    }
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        dark: isDark,
        fonts: NAVIGATION_FONTS,
        colors: {...colors, card: colors.surface, notification: colors.danger},
      }}
      linking={linking}
      initialState={initialState}
      documentTitle={DOCUMENT_TITLE}
      onReady={handleReady}
      onStateChange={handleStateChange}>
      {children}
    </NavigationContainer>
  );
}
