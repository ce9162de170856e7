import {useState} from 'react';
import {RefreshControl} from 'react-native';

import {useTheme} from '../theme';

/** Return a pull-to-refresh control that spins until `onRefresh` settles, but not for background refetches. */
export function useRefreshControl(onRefresh) {
  const {colors} = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.textMuted}
        colors={[colors.primaryFill]}
      />
    )
  );
}
