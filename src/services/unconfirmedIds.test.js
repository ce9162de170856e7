import {createDeviceStorage} from './deviceStorage';
import {createUnconfirmedIds, UNCONFIRMED_ID_LIFETIME_MS} from './unconfirmedIds';
import {createFakePlatform} from '../testing/fakePlatform';
import {failStorageMethod} from '../testing/storageFaults';

const IDENTITY = ['bill', 'Leaf & Co', '30.00'];

let platform;

/** Each call stands for one run of the app on the same device. */
function openUnconfirmedIds(companyId = 'company-1') {
  return createUnconfirmedIds({storage: createDeviceStorage(platform), companyId});
}

beforeEach(async () => {
  platform = createFakePlatform();
  await openUnconfirmedIds().reserveId(IDENTITY, 'first-id');
});

test('an identity keeps its id across a restart', async () => {
  expect(await openUnconfirmedIds().reserveId(IDENTITY, 'second-id')).toBe('first-id');
});

test('another identity gets its own id', async () => {
  expect(await openUnconfirmedIds().reserveId(['bill', 'Leaf & Co', '31.00'], 'second-id')).toBe('second-id');
});

test('another company gets its own id', async () => {
  expect(await openUnconfirmedIds('company-2').reserveId(IDENTITY, 'second-id')).toBe('second-id');
});

test('an expired id is not used again', async () => {
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + UNCONFIRMED_ID_LIFETIME_MS + 1);

  const id = await openUnconfirmedIds().reserveId(IDENTITY, 'second-id');

  nowSpy.mockRestore();
  expect(id).toBe('second-id');
});

test('releasing an id removes it under every identity that it was sent with', async () => {
  await openUnconfirmedIds().reserveId(['bill', 'Leaf & Co', '31.00'], 'first-id');

  await openUnconfirmedIds().releaseId('first-id');

  expect(platform.keyValueStorage.entries.size).toBe(0);
});

test('releasing an id keeps the others', async () => {
  await openUnconfirmedIds().releaseId('other-id');

  expect(await openUnconfirmedIds().reserveId(IDENTITY)).toBe('first-id');
});

test('the values of an identity are not stored', () => {
  expect(JSON.stringify([...platform.keyValueStorage.entries])).not.toContain('Leaf');
});

test('an id is still provided when the storage is full', async () => {
  failStorageMethod(platform, 'setMany');

  expect(await openUnconfirmedIds().reserveId(['refund'], 'second-id')).toBe('second-id');
});
