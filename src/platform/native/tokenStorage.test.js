import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';

import {tokenStorage} from './tokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const TOKENS = {accessToken: 'access-token', refreshToken: 'refresh-token'};

beforeEach(() => {
  const credentialsByService = new Map();
  getGenericPassword.mockImplementation(async ({service}) => credentialsByService.get(service) ?? false);
  resetGenericPassword.mockImplementation(async ({service}) => credentialsByService.delete(service));
  setGenericPassword.mockImplementation(async (username, password, {service}) => {
    credentialsByService.set(service, {username, password});
    return {service};
  });
});

test('reads null when no tokens are stored', async () => {
  expect(await tokenStorage.readTokens()).toBeNull();
});

test('reads the tokens that were written', async () => {
  await tokenStorage.writeTokens(TOKENS);

  expect(await tokenStorage.readTokens()).toEqual(TOKENS);
});

test('reads null after the tokens are cleared', async () => {
  await tokenStorage.writeTokens(TOKENS);

  await tokenStorage.clearTokens();

  expect(await tokenStorage.readTokens()).toBeNull();
});

test('restricts the tokens to this device, after its first unlock', async () => {
  await tokenStorage.writeTokens(TOKENS);

  const [, , options] = setGenericPassword.mock.lastCall;
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

test('rejects when the write fails', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(tokenStorage.writeTokens(TOKENS)).rejects.toThrow('Keychain write failed');
});

test('rejects when the read fails', async () => {
  getGenericPassword.mockRejectedValue(new Error('Keystore unavailable'));

  await expect(tokenStorage.readTokens()).rejects.toThrow('Keystore unavailable');
});
