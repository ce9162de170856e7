import {createDeviceStorage} from './deviceStorage';
import {createQueryClient} from './queryClient';
import {MAX_STORED_QUERIES_PER_KEY, persistQueries} from './queryPersistence';
import {createFakePlatform} from '../testing/fakePlatform';

let storage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createDeviceStorage(createFakePlatform());
});

afterEach(() => jest.clearAllTimers());

async function openQueryClient() {
  const queryClient = createQueryClient();
  await persistQueries({
    queryClient,
    storage,
    storageKey: 'cache:test',
    getScope: () => 'scope-1',
    queryKeys: [['statement']],
  });
  return queryClient;
}

test('beyond the limit, the least recently fetched query is no longer stored', async () => {
  const queryClient = await openQueryClient();
  for (let index = 0; index <= MAX_STORED_QUERIES_PER_KEY; index += 1) {
    queryClient.setQueryData(['statement', index], {index});
    await jest.advanceTimersByTimeAsync(1);
  }

  const restoredClient = await openQueryClient();

  expect(restoredClient.getQueryData(['statement', 0])).toBeUndefined();
  expect(restoredClient.getQueryData(['statement', 1])).toEqual({index: 1});
});
