/** Throw unless `apiUrl` uses TLS, so that a release build never sends tokens in cleartext. */
export function assertHttpsUrl(apiUrl) {
  if (!/^https:\/\/[^/\s]+/i.test(apiUrl)) {
    throw new Error(`apiUrl must start with https://, received "${apiUrl}"`);
  }
}
