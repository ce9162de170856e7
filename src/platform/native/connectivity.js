import NetInfo from '@react-native-community/netinfo';

// The server may be on the LAN, so internet reachability is irrelevant and NetInfo need not poll a third party.
// `configure` removes every listener, so it runs once, before the first subscription.
NetInfo.configure({reachabilityShouldRun: () => false});

export function subscribeToConnectivity(listener) {
  // `isConnected` is null while the state is unknown.
  return NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
}
