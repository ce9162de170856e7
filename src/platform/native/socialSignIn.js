import {authorize} from 'react-native-app-auth';

const REDIRECT_URL = 'com.shoplark.app:/sign-in';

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
    });
    return {code: authorizationCode, codeVerifier};
  } catch (error) {
    if (error.code === 'access_denied') {
      return null;
    }
    throw error;
  }
}
