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

/** @returns {Promise<Schemas['AuthOptionsResponse']>} */
export function getAuthOptions(http) {
  return http.get('/auth/options');
}

/**
 * @param {Schemas['SocialSignInRequest']} body
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export function signInWithProvider(http, body) {
  return http.post('/auth/social', body);
}

/**
 * @param {Schemas['LinkIdentityRequest']} body
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export function linkProvider(http, body) {
  return http.post('/auth/social/link', body);
}

/** @param {Schemas['EmailRequest']} body */
export function requestPasswordReset(http, body) {
  return http.post('/auth/password-reset', body);
}

/**
 * @param {Schemas['ResetPasswordRequest']} body
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export function resetPassword(http, body) {
  return http.post('/auth/password-reset/confirm', body);
}
