import {observer} from 'mobx-react-lite';

import {Notice} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';

/** Says that `query` could not be fetched again. While offline, ConnectionBanner says so instead. */
export const StaleDataNotice = observer(function StaleDataNotice({query: {isRefetchError, refetch}}) {
  const {connection} = useAppStore();
  return (
    isRefetchError &&
    !connection.isOffline && (
      <Notice
        tone="warning"
        message="These figures may be out of date"
        action={{label: 'Retry', onPress: refetch}}
      />
    )
  );
});
