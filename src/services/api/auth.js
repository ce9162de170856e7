/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['SignUpRequest']} body
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export function signUp(http, body) {
  return http.post('/auth/signup', body);
}

/**
 * @param {Schemas['SignInRequest']} body
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export function signIn(http, body) {
  return http.post('/auth/login', body);
}

/**
 * @param {Schemas['RefreshTokenRequest']} body
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export function refreshTokens(http, body) {
  return http.post('/auth/refresh', body);
}

/** @param {Schemas['RefreshTokenRequest']} body */
export function signOut(http, body) {
  return http.post('/auth/logout', body);
}
