import {createContext, useContext} from 'react';

import {refreshTokens} from './auth';
import {createTokenManager} from './tokenManager';
import {createTransport} from './transport';

/** @typedef {ReturnType<typeof createMethods>} HttpClient */

function createMethods(sendRequest) {
  return {
    get: (url, params, config) => sendRequest({method: 'get', url, params, ...config}),
    post: (url, data, config) => sendRequest({method: 'post', url, data, ...config}),
    put: (url, data) => sendRequest({method: 'put', url, data}),
    patch: (url, data) => sendRequest({method: 'patch', url, data}),
    delete: url => sendRequest({method: 'delete', url}),
  };
}

/**
 * Return a client that sends the access token. Its `anonymous` client sends none, and
 * `forCompany(companyId)` returns one whose requests also select that membership.
 */
export function createHttpClient({baseUrl, tokenStorage, onSessionExpired, onReachabilityChange}) {
  const sendRequest = createTransport({baseUrl, onReachabilityChange});
  const anonymous = createMethods(sendRequest);
  const tokenManager = createTokenManager({
    tokenStorage,
    exchangeRefreshToken: refreshToken => refreshTokens(anonymous, {refreshToken}),
    onSessionExpired,
  });

  /** On a 401, refresh once and repeat the request. A second 401 ends the session. */
  async function sendAuthorizedRequest(config, companyHeaders) {
    function sendWithToken(accessToken, onUnauthorized) {
      const headers = {...config.headers, ...companyHeaders, Authorization: `Bearer ${accessToken}`};
      return sendRequest({...config, headers}).catch(error =>
        error.status === 401 ? onUnauthorized() : Promise.reject(error),
      );
    }
    const accessToken = await tokenManager.getAccessToken();
    return sendWithToken(accessToken, async () =>
      sendWithToken(await tokenManager.refreshAccessToken(accessToken), tokenManager.rejectSession),
    );
  }

  return {
    ...createMethods(sendAuthorizedRequest),
    anonymous,
    tokenManager,
    forCompany: companyId =>
      createMethods(config => sendAuthorizedRequest(config, {'X-Company-Id': companyId})),
  };
}

/** Holds the open company's client, or the user's client while no company is open. */
export const HttpClientContext = createContext(null);

/** @returns {HttpClient} */
export function useHttpClient() {
  return useContext(HttpClientContext);
}
