import {useEffect, useEffectEvent, useState} from 'react';

import {useAppStore} from '../../../hooks/useAppStore';
import {useMembership} from '../../../hooks/useWorkspace';
import {findProduct} from '../../../services/catalog/catalog';
import {ignoreStorageError} from '../../../services/deviceStorage';
import {useOwnWarehouses} from '../useWarehouses';

/** Costs are left out, because a count does not use them and the stored value outlasts a sign-out. */
function selectStoredValues({warehouseId, reason, lines}) {
  return {warehouseId, reason, lines: lines.map(line => ({...line, unitCost: ''}))};
}

/**
 * While `isEnabled`, keeps the count in `form` on the device, and restores it if the app was closed in the
 * middle of it. Each line has its own time, so the count is still right when it is saved much later.
 * `restoredStartedAt` is the time of a restored count's first line, or null.
 */
export function useStoredCount({form, catalog, isEnabled}) {
  const {storage} = useAppStore().services;
  const storageKey = `count:${useMembership().id}`;
  const warehouses = useOwnWarehouses();
  const [restoredStartedAt, setRestoredStartedAt] = useState(null);

  const restoreCount = useEffectEvent(stored => {
    const lines = stored.lines.filter(line => findProduct(catalog, line.productId)?.trackStock);
    const isUsable = lines.length > 0 && warehouses.some(({id}) => id === stored.warehouseId);
    if (isUsable) {
      form.reset({...form.getValues(), ...stored, lines}, {keepDefaultValues: true});
      setRestoredStartedAt(lines.at(-1).entry.enteredAt);
    }
  });

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    storage.readValue(storageKey).then(stored => stored && restoreCount(stored), ignoreStorageError);
    return form.subscribe({
      formState: {values: true},
      callback: ({values}) =>
        storage.writeValue(storageKey, selectStoredValues(values)).catch(ignoreStorageError),
    });
  }, [isEnabled, form, storage, storageKey]);

  function removeStoredCount() {
    setRestoredStartedAt(null);
    if (isEnabled) {
      storage.removeValue(storageKey).catch(ignoreStorageError);
    }
  }

  return {restoredStartedAt, removeStoredCount};
}
