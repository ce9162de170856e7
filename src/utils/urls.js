/**
 * Return `apiUrl` in the form that a path can be appended to. Throw unless it uses TLS, so that a release
 * build never sends tokens in cleartext.
 */
export function parseApiUrl(apiUrl) {
  if (!/^https:\/\/[^/\s]+/i.test(apiUrl)) {
    throw new Error(`apiUrl must start with https://, received "${apiUrl}"`);
  }
  return apiUrl.replace(/^https/i, 'https').replace(/\/+$/, '');
}
