// A camera loses a code for a few frames whenever it refocuses.
const OUT_OF_VIEW_MS = 1200;

/** Return `selectNewCodes(codes)`, which passes a code again only after it has been out of view. */
export function createScanFilter() {
  const lastSeenTimes = new Map();
  return function selectNewCodes(codes, nowMs = Date.now()) {
    const newCodes = [...new Set(codes)].filter(
      code => !lastSeenTimes.has(code) || nowMs - lastSeenTimes.get(code) > OUT_OF_VIEW_MS,
    );
    codes.forEach(code => lastSeenTimes.set(code, nowMs));
    return newCodes;
  };
}
