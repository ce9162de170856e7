import {jwtDecode} from 'jwt-decode';
import {flow, getEnv, getParent, types} from 'mobx-state-tree';

import * as authApi from '../services/api/auth';
import {QUERY_ROOTS} from '../services/api/queryKeys';
import {CACHE_PREFIX, ignoreStorageError} from '../services/deviceStorage';
import {persistQueries} from '../services/queryPersistence';

export const SessionModel = types
  .model('Session', {
    status: types.optional(types.enumeration(['restoring', 'signedOut', 'signedIn']), 'restoring'),
    userId: types.maybeNull(types.string),
    // The server ended the session; the user did not sign out.
    hasExpired: false,
    // What the password reset starts with. As a route param, it would stay in the browser's history.
    resetEmail: '',
  })
  .actions(self => {
    const {http, queryClient, storage} = getEnv(self);
    let stopPersistingAccount = null;

    /** Offline, the revocation fails; no copy of the refresh token remains, and it expires by itself. */
    function revokeTokens(tokens) {
      authApi.signOut(http.anonymous, {refreshToken: tokens?.refreshToken}).catch(() => {});
    }

    const openSession = flow(function* openSession(userId) {
      queryClient.clear();
      stopPersistingAccount = yield persistQueries({
        queryClient,
        storage,
        storageKey: `${CACHE_PREFIX}account`,
        getScope: () => userId,
        queryKeys: [[QUERY_ROOTS.account]],
      });
      self.userId = userId;
      self.status = 'signedIn';
    });

    /** Remove everything that was cached for the user. The sync queue stays. */
    const closeSession = flow(function* closeSession({hasExpired}) {
      self.status = 'signedOut';
      self.userId = null;
      self.hasExpired = hasExpired;
      self.resetEmail = '';
      stopPersistingAccount?.();
      yield getParent(self).switchWorkspace(null);
      // The sign-in screen is already loading its options, and removing that query would cancel it.
      queryClient.removeQueries({predicate: ({queryKey}) => queryKey[0] !== QUERY_ROOTS.authOptions});
      yield storage.removeCachedValues().catch(ignoreStorageError);
    });

    return {
      restoreSession: flow(function* () {
        const userId = yield http.tokenManager.restoreTokens().catch(ignoreStorageError);
        if (userId === null) {
          self.status = 'signedOut';
        } else {
          yield openSession(userId);
        }
      }),

      /** @param {import('../services/api/schema').components['schemas']['TokenResponse']} tokens */
      startSession: flow(function* (tokens) {
        yield openSession(yield http.tokenManager.saveTokens(tokens));
      }),

      /** Continue with the `tokens` of a fresh sign-in. Resolves to false if they are another user's. */
      async renewSession(tokens) {
        const isSameUser = jwtDecode(tokens.accessToken).sub === self.userId;
        if (isSameUser) {
          const replacedTokens = http.tokenManager.getTokens();
          await http.tokenManager.saveTokens(tokens);
          revokeTokens(replacedTokens);
        } else {
          revokeTokens(tokens);
        }
        return isSameUser;
      },

      signOut: flow(function* () {
        revokeTokens(yield http.tokenManager.clearTokens());
        yield closeSession({hasExpired: false});
      }),

      setResetEmail(email) {
        self.resetEmail = email;
      },

      expireSession: () => closeSession({hasExpired: true}),
    };
  });
