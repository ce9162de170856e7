/** Every stored value is `{formatVersion, value}`. A new version needs a migration in `readValue`. */
const FORMAT_VERSION = 1;

/** Keys with this prefix hold copies of server data, and are removed at sign-out. */
export const CACHE_PREFIX = 'cache:';

/** @param {import('../platform').Platform} platform */
export function createDeviceStorage({keyValueStorage, runExclusive}) {
  /** Resolve to null if `key` is absent. Reject if its value is corrupt or has an unknown format. */
  async function readValue(key) {
    const text = await keyValueStorage.getItem(key);
    if (text === null) {
      return null;
    }
    const {formatVersion, value} = JSON.parse(text);
    if (formatVersion !== FORMAT_VERSION) {
      throw new Error(`Unsupported formatVersion ${formatVersion} at key "${key}"`);
    }
    return value;
  }

  /** Write all of `valuesByKey` in one transaction. */
  async function writeValues(valuesByKey) {
    const entries = Object.entries(valuesByKey).map(([key, value]) => [
      key,
      JSON.stringify({formatVersion: FORMAT_VERSION, value}),
    ]);
    await keyValueStorage.setMany(Object.fromEntries(entries));
  }

  async function listKeys(prefix) {
    return (await keyValueStorage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  function removeCachedValues(prefix = CACHE_PREFIX) {
    return runExclusive(CACHE_PREFIX, async () => keyValueStorage.removeMany(await listKeys(prefix)));
  }

  return {
    readValue,
    writeValues,
    writeValue: (key, value) => writeValues({[key]: value}),
    removeValue: key => keyValueStorage.removeItem(key),
    removeValues: keys => keyValueStorage.removeMany(keys),
    listKeys,
    removeCachedValues,
    runExclusive,
  };
}

/** A rejection handler for values that the app can do without, such as caches and preferences. */
export function ignoreStorageError(error) {
  console.warn('Device storage operation failed:', error.message);
  return null;
}
