import {QueryClient} from '@tanstack/react-query';

const STALE_TIME_MS = 5000;
const REFETCH_DEBOUNCE_MS = 200;
export const MAX_REFETCH_DELAY_MS = 2000;
const FAILURE_RETRY_INTERVAL_MS = 15_000;

/** The event that asked for a refetch is not repeated, so a failed query on screen retries by itself. */
function getRetryInterval({state: {error}}) {
  return error !== null && !error.isRefusal ? FAILURE_RETRY_INTERVAL_MS : false;
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once instead of pausing, so that the screen can say so.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: STALE_TIME_MS,
        refetchOnWindowFocus: false,
        refetchInterval: getRetryInterval,
      },
      // With gcTime 0, the variables of a finished mutation, such as a password, are not retained.
      mutations: {networkMode: 'always', gcTime: 0},
    },
  });
}

/** Mark the queries under `queryRoots` stale, and resolve when the active ones have been fetched again. */
export async function refetchQueryRoots(queryClient, queryRoots) {
  await Promise.all(
    queryRoots.map(async root => {
      // A request in flight may have read the older data. Canceling it instead could starve a slow link.
      await queryClient.refetchQueries({queryKey: [root], fetchStatus: 'fetching'}, {cancelRefetch: false});
      await queryClient.invalidateQueries({queryKey: [root]}, {cancelRefetch: false});
    }),
  );
}

/**
 * Collects query roots until none has come for `REFETCH_DEBOUNCE_MS`. A long burst of events, such as the replay
 * of a queue, causes one refetch every `MAX_REFETCH_DELAY_MS`.
 */
export function createRefetchScheduler(queryClient) {
  const pendingRoots = new Set();
  let debounceTimer = null;
  let deadlineTimer = null;

  function cancelRefetch() {
    clearTimeout(debounceTimer);
    clearTimeout(deadlineTimer);
    deadlineTimer = null;
    pendingRoots.clear();
  }

  function refetchPendingRoots() {
    const queryRoots = [...pendingRoots];
    cancelRefetch();
    refetchQueryRoots(queryClient, queryRoots);
  }

  return {
    scheduleRefetch(queryRoots) {
      queryRoots.forEach(root => pendingRoots.add(root));
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(refetchPendingRoots, REFETCH_DEBOUNCE_MS);
      deadlineTimer ??= setTimeout(refetchPendingRoots, MAX_REFETCH_DELAY_MS);
    },
    cancelRefetch,
  };
}
