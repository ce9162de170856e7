const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const MAX_REGULAR_DURATION_MS = 12 * HOUR_MS;
const SHIFT_TOLERANCE_MS = HOUR_MS;

/** Return when a period from `startMs` becomes a likely missed clock-out. The server does so once it has synced. */
function getOverdueMs(startMs, shifts) {
  const explainedUntilMs = shifts.reduce(
    (untilMs, {start, end}) =>
      Date.parse(start) - SHIFT_TOLERANCE_MS <= untilMs ? Math.max(untilMs, Date.parse(end)) : untilMs,
    startMs,
  );
  return Math.max(startMs + MAX_REGULAR_DURATION_MS, explainedUntilMs + SHIFT_TOLERANCE_MS);
}

/**
 * Return the open period after the user's `queuedItems` have been applied to the server's `clockState`.
 * @returns {import('../services/api/schema').components['schemas']['OpenPeriod'] | null}
 */
export function resolveOpenPeriod({openPeriod, serverOffsetMs, shifts}, queuedItems) {
  const lastItem = queuedItems.at(-1);
  if (lastItem === undefined) {
    return openPeriod;
  }
  if (lastItem.payload.kind === 'out') {
    return null;
  }
  const startMs = Math.floor((Date.parse(lastItem.occurredAt) + serverOffsetMs) / MINUTE_MS) * MINUTE_MS;
  return {
    storeId: lastItem.payload.storeId,
    start: new Date(startMs).toISOString(),
    overdueAt: new Date(getOverdueMs(startMs, shifts)).toISOString(),
  };
}
