import {authorize} from 'react-native-app-auth';

const REDIRECT_URL = 'com.shoplark.app:/sign-in';
// The library has no error code for a closed browser, only these messages.
const CANCELLATION_MESSAGES = [
  'org.openid.appauth.general error -3.',
  'User cancelled flow',
  // Android closes the browser without a result when the launcher icon brings the app to the front.
  'Data intent is null',
];

function isCancellation({code, message}) {
  return code === 'access_denied' || CANCELLATION_MESSAGES.some(text => message?.includes(text));
}

/** The server relays the request to the provider, and exchanges the code itself. */
export async function authorizeWithProvider({apiUrl, providerId}) {
  try {
    const {authorizationCode, codeVerifier} = await authorize({
      clientId: providerId,
      redirectUrl: REDIRECT_URL,
      scopes: ['openid'],
      serviceConfiguration: {
        authorizationEndpoint: `${apiUrl}/auth/social/authorize`,
        tokenEndpoint: `${apiUrl}/auth/social`,
      },
      skipCodeExchange: true,
      // Staff share devices, and a session that stayed in the browser would sign in the next person too.
      iosPrefersEphemeralSession: true,
      androidPrefersEphemeralSession: true,
    });
    return {code: authorizationCode, codeVerifier};
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}
