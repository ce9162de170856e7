import {fromByteArray} from 'base64-js';

// web/public/sign-in-complete.js posts the provider's answer on this channel.
const CHANNEL_NAME = 'shoplark.sign-in';

function encodeBase64Url(bytes) {
  return fromByteArray(new Uint8Array(bytes)).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

function createRandomText() {
  return encodeBase64Url(crypto.getRandomValues(new Uint8Array(32)));
}

function waitForRedirect(state) {
  return new Promise(resolve => {
    const channel = new BroadcastChannel(CHANNEL_NAME);
    channel.onmessage = ({data}) => {
      const parameters = new URLSearchParams(data);
      if (parameters.get('state') === state) {
        channel.close();
        resolve(parameters);
      }
    };
  });
}

/**
 * Sign in through a popup. If the user closes it, the promise stays pending: a provider's opener policy
 * makes an open popup look closed too, so closing cannot be detected.
 */
export async function authorizeWithProvider({apiUrl, providerId}) {
  // A browser allows a popup only before the first `await` after the click.
  const popup = window.open('about:blank', CHANNEL_NAME, 'popup,width=480,height=680');
  if (popup === null) {
    throw new Error('The browser blocked the sign-in popup');
  }
  const state = createRandomText();
  const codeVerifier = createRandomText();
  const query = new URLSearchParams({
    client_id: providerId,
    redirect_uri: `${window.location.origin}/app/sign-in-complete.html`,
    state,
    code_challenge: encodeBase64Url(
      await crypto.subtle.digest('SHA-256', new TextEncoder().encode(codeVerifier)),
    ),
  });
  popup.location = `${apiUrl}/auth/social/authorize?${query}`;

  const result = await waitForRedirect(state);
  if (result.has('code')) {
    return {code: result.get('code'), codeVerifier};
  }
  if (result.get('error') === 'access_denied') {
    return null;
  }
  throw new Error(`Authorization failed with error "${result.get('error')}"`);
}
