import {reaction} from 'mobx';
import {AppState} from 'react-native';

import {QUERY_ROOTS, QUERY_ROOTS_BY_EVENT} from '../services/api/queryKeys';
import {openLiveConnection} from '../services/liveConnection';

/** Keep queries and the sync queue current: on live events, on reconnection and on return to the foreground. */
export function startLiveUpdates({apiUrl, http}, {companyId, connection, queue, refetchScheduler}) {
  const {scheduleRefetch} = refetchScheduler;
  const listeners = new Set();

  const liveConnection = openLiveConnection({
    apiUrl,
    companyId,
    tokenManager: http.tokenManager,
    onStatusChange: connection.setLive,
    onForbidden: () => scheduleRefetch([QUERY_ROOTS.account]),
    onEvent(event) {
      scheduleRefetch(QUERY_ROOTS_BY_EVENT[event.type] ?? []);
      listeners.forEach(listener => listener(event));
      if (event.type === 'ready') {
        queue?.replayQueue();
      }
    },
  });

  // This does not wait for the socket, because some networks allow HTTP but block WebSockets.
  function resynchronizeState() {
    liveConnection.reconnectNow();
    if (connection.isDeviceOnline) {
      scheduleRefetch(Object.values(QUERY_ROOTS));
      queue?.replayQueue();
    }
  }

  const stopReaction = reaction(() => connection.isDeviceOnline, resynchronizeState);
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      resynchronizeState();
    }
  });

  return {
    /** Call `listener` with every event. Returns a function that unsubscribes. */
    subscribeToEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    stopUpdates() {
      stopReaction();
      appStateSubscription.remove();
      liveConnection.closeConnection();
    },
  };
}
