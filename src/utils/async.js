const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Return an exponential delay with jitter, so that devices do not retry in step. */
export function calculateRetryDelayMs(retryCount) {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Settle like `promise`, or resolve to null after `timeoutMs`. The operation itself is not canceled. */
export function raceTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(() => resolve(null), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** Return `runExclusive(name, task)`, which runs the tasks that share a `name` one after another. */
export function createLockManager() {
  const lastTasks = new Map();
  return function runExclusive(name, task) {
    const result = (lastTasks.get(name) ?? Promise.resolve()).then(task);
    lastTasks.set(name, Promise.allSettled([result]));
    return result;
  };
}
