import {types} from 'mobx-state-tree';

export const ConnectionModel = types
  .model('Connection', {
    isDeviceOnline: true,
    // Whether the API answered the most recent request.
    isServerReachable: true,
    // Whether the `/live` socket is delivering events.
    isLive: false,
  })
  .views(self => ({
    get isOffline() {
      return !self.isDeviceOnline || !self.isServerReachable;
    },
  }))
  .actions(self => ({
    setDeviceOnline(isDeviceOnline) {
      self.isDeviceOnline = isDeviceOnline;
    },
    setServerReachable(isServerReachable) {
      self.isServerReachable = isServerReachable;
    },
    setLive(isLive) {
      self.isLive = isLive;
    },
  }));
