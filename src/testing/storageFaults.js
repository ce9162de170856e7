/** The app logs each storage failure that it works around. */
function silenceStorageWarnings() {
  console.warn.mockImplementation(() => {});
}

/** Make `methodName` of the device's storage reject, until the returned function is called. */
export function failStorageMethod({keyValueStorage}, methodName) {
  silenceStorageWarnings();
  const spy = jest.spyOn(keyValueStorage, methodName).mockRejectedValue(new Error(`${methodName} failed`));
  return () => spy.mockRestore();
}

export function corruptStoredValue({keyValueStorage: {entries}}, key) {
  silenceStorageWarnings();
  entries.set(key, entries.get(key).slice(0, 20));
}
