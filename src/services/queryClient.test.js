import {QueryObserver} from '@tanstack/react-query';

import {ApiError} from './api/ApiError';
import {
  createQueryClient,
  createRefetchScheduler,
  MAX_REFETCH_DELAY_MS,
  refetchQueryRoots,
} from './queryClient';

let queryClient;

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
});

afterEach(() => jest.clearAllTimers());

async function observeSales(queryFn) {
  new QueryObserver(queryClient, {queryKey: ['sales'], queryFn}).subscribe(() => {});
  await jest.advanceTimersByTimeAsync(0);
}

test('a burst of events causes one refetch', async () => {
  const fetchSales = jest.fn(async () => []);
  await observeSales(fetchSales);
  fetchSales.mockClear();
  const {scheduleRefetch} = createRefetchScheduler(queryClient);

  for (let eventCount = 0; eventCount < 20; eventCount += 1) {
    scheduleRefetch(['sales']);
    await jest.advanceTimersByTimeAsync(5);
  }
  await jest.advanceTimersByTimeAsync(60_000);

  expect(fetchSales).toHaveBeenCalledTimes(1);
});

test('events that never pause still cause a refetch by the deadline', async () => {
  const fetchSales = jest.fn(async () => []);
  await observeSales(fetchSales);
  fetchSales.mockClear();
  const {scheduleRefetch} = createRefetchScheduler(queryClient);

  for (let elapsedMs = 0; elapsedMs <= MAX_REFETCH_DELAY_MS; elapsedMs += 50) {
    scheduleRefetch(['sales']);
    await jest.advanceTimersByTimeAsync(50);
  }

  expect(fetchSales).toHaveBeenCalledTimes(1);
});

test('a change during a slow request is fetched after that request', async () => {
  let serverValue = 'old';
  await observeSales(() => new Promise(resolve => setTimeout(resolve, 1000, serverValue)));

  serverValue = 'new';
  refetchQueryRoots(queryClient, ['sales']);
  await jest.advanceTimersByTimeAsync(2000);

  expect(queryClient.getQueryData(['sales'])).toBe('new');
});

test.each([
  [null, 2],
  [500, 2],
  [404, 1],
])(
  'a query that fails once with status %p is requested %i times in a minute',
  async (status, requestCount) => {
    const fetchSales = jest.fn(async () => []).mockRejectedValueOnce(new ApiError({status}));
    await observeSales(fetchSales);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(fetchSales).toHaveBeenCalledTimes(requestCount);
  },
);
