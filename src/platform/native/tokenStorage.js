import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.shoplark.app.tokens';
const ACCOUNT = 'session';

async function readTokens() {
  const credentials = await getGenericPassword({service: SERVICE});
  return credentials ? JSON.parse(credentials.password) : null;
}

async function writeTokens({accessToken, refreshToken}) {
  const result = await setGenericPassword(ACCOUNT, JSON.stringify({accessToken, refreshToken}), {
    service: SERVICE,
    // A token refresh can finish after the screen has locked.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`Keychain write failed for service "${SERVICE}"`);
  }
}

async function clearTokens() {
  await resetGenericPassword({service: SERVICE});
}

export const tokenStorage = {readTokens, writeTokens, clearTokens};
