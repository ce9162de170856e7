import {flow, getEnv, types} from 'mobx-state-tree';

import {ConnectionModel} from './ConnectionModel';
import {PreferencesModel} from './PreferencesModel';
import {SessionModel} from './SessionModel';
import {getWorkspaceScope, openWorkspace} from './workspace';
import {clearOtherScopes} from './workspaceCache';
import {createHttpClient} from '../services/api/httpClient';
import {createDeviceStorage, ignoreStorageError} from '../services/deviceStorage';
import {createQueryClient} from '../services/queryClient';
import {createLockManager} from '../utils/async';

const AppStoreModel = types
  .model('AppStore', {
    connection: types.optional(ConnectionModel, {}),
    preferences: types.optional(PreferencesModel, {}),
    session: types.optional(SessionModel, {}),
  })
  .volatile(() => ({workspace: null, hasOpenedLaunchLink: false}))
  .views(self => ({
    get services() {
      return getEnv(self);
    },
  }))
  .actions(self => {
    const runExclusive = createLockManager();
    return {
      restoreState: flow(function* () {
        yield self.preferences.restorePreferences();
        yield self.session.restoreSession();
      }),

      /** Make the workspace of `membership` the open one. With null, none is open. */
      switchWorkspace: membership => runExclusive('workspace', () => self.replaceWorkspace(membership)),

      replaceWorkspace: flow(function* (membership) {
        const scope = getWorkspaceScope(membership);
        if (scope === self.workspace?.scope) {
          return;
        }
        self.closeWorkspace();
        yield Promise.all([
          clearOtherScopes(self.services, scope),
          self.services.platform.removeTemporaryFiles().catch(ignoreStorageError),
        ]);
        if (membership !== null) {
          const {connection, session} = self;
          self.workspace = yield openWorkspace(self.services, {
            membership,
            userId: session.userId,
            connection,
          });
        }
      }),

      /** Stop all background work, and leave the storage as it is. */
      shutDown: () =>
        runExclusive('workspace', () => {
          self.closeWorkspace();
          self.services.queryClient.clear();
        }),

      markLaunchLinkOpened() {
        self.hasOpenedLaunchLink = true;
      },

      closeWorkspace() {
        self.workspace?.close();
        self.workspace = null;
      },
    };
  });

/** Build the client state and the services under it. */
export function createAppStore({platform, apiUrl}) {
  const http = createHttpClient({
    baseUrl: apiUrl,
    tokenStorage: platform.tokenStorage,
    onSessionExpired: () => store.session.expireSession(),
    onReachabilityChange: isReachable => store.connection.setServerReachable(isReachable),
  });
  const services = {
    platform,
    apiUrl,
    http,
    queryClient: createQueryClient(),
    storage: createDeviceStorage(platform),
  };
  const store = AppStoreModel.create({}, services);
  return store;
}
