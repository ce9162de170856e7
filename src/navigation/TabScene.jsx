import {useNavigationState} from '@react-navigation/native';
import {useCallback} from 'react';

import {ErrorBoundary, ScrollToTopContext, Stack} from '../components';

export function TabScene({route, navigation, children}) {
  const isSelected = useNavigationState(state => state.routes[state.index].key === route.key);
  const subscribeToRepeatedPress = useCallback(
    listener => navigation.addListener('tabPress', () => navigation.isFocused() && listener()),
    [navigation],
  );
  return (
    // In a browser, a tab that is merely covered would keep its controls in the keyboard's tab order.
    <Stack flex={1} style={{visibility: isSelected ? 'visible' : 'hidden'}}>
      <ScrollToTopContext value={subscribeToRepeatedPress}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </ScrollToTopContext>
    </Stack>
  );
}
