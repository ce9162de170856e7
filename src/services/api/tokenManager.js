import {jwtDecode} from 'jwt-decode';

import {ignoreStorageError} from '../deviceStorage';
import {ApiError} from './ApiError';

const EXPIRY_MARGIN_MS = 10_000;

function readUserId(tokens) {
  return tokens ? jwtDecode(tokens.accessToken).sub : null;
}

function isExpired(accessToken) {
  return jwtDecode(accessToken).exp * 1000 - EXPIRY_MARGIN_MS < Date.now();
}

function createSignedOutError() {
  return new ApiError({status: 401, code: 'invalid_token', message: 'Sign in to continue.'});
}

/** Keeps the tokens in `tokenStorage` and refreshes them, with one request however many callers wait. */
export function createTokenManager({tokenStorage, exchangeRefreshToken, onSessionExpired}) {
  let tokens = null;
  let pendingRefresh = null;
  // On a device whose clock runs ahead, even a new token looks expired; then only a 401 causes a refresh.
  let isClockTrusted = true;

  function expireSession() {
    if (tokens !== null) {
      tokens = null;
      onSessionExpired();
    }
    return createSignedOutError();
  }

  async function rejectSession() {
    await tokenStorage.clearTokens().catch(ignoreStorageError);
    throw expireSession();
  }

  async function exchangeTokens() {
    const initialTokens = tokens;
    // Another browser tab may have rotated the tokens, signed out, or signed in as someone else.
    const storedTokens = await tokenStorage.readTokens();
    if (readUserId(storedTokens) !== readUserId(initialTokens)) {
      throw expireSession();
    }
    const newTokens = await exchangeRefreshToken(storedTokens.refreshToken).catch(error =>
      error.status === 401 && tokens === initialTokens ? rejectSession() : Promise.reject(error),
    );
    if (tokens !== initialTokens) {
      throw createSignedOutError();
    }
    tokens = newTokens;
    isClockTrusted = !isExpired(newTokens.accessToken);
    // If this write fails, the stored refresh token stays valid, because its successor is never used.
    await tokenStorage.writeTokens(newTokens).catch(ignoreStorageError);
    return newTokens.accessToken;
  }

  /** Resolve to an access token that is newer than `rejectedToken`. */
  async function refreshAccessToken(rejectedToken) {
    if (tokens === null || readUserId(tokens) !== jwtDecode(rejectedToken).sub) {
      throw createSignedOutError();
    }
    if (tokens.accessToken !== rejectedToken) {
      return tokens.accessToken;
    }
    pendingRefresh ??= exchangeTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  return {
    refreshAccessToken,
    rejectSession,
    getTokens: () => tokens,

    async getAccessToken() {
      if (tokens === null) {
        throw createSignedOutError();
      }
      const {accessToken} = tokens;
      return isClockTrusted && isExpired(accessToken) ? refreshAccessToken(accessToken) : accessToken;
    },

    /** Load the stored tokens and resolve to their user's id, or to null. */
    async restoreTokens() {
      tokens = await tokenStorage.readTokens();
      return readUserId(tokens);
    },

    /** Store `newTokens` and resolve to their user's id. */
    async saveTokens(newTokens) {
      await tokenStorage.writeTokens(newTokens);
      tokens = newTokens;
      return readUserId(tokens);
    },

    /** Forget the tokens and resolve to them, so that the caller can revoke them. */
    async clearTokens() {
      const oldTokens = tokens;
      await tokenStorage.clearTokens();
      tokens = null;
      return oldTokens;
    },
  };
}
