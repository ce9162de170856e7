import {applySnapshot, flow, getEnv, onSnapshot, types} from 'mobx-state-tree';
import {v4 as createUuid} from 'uuid';

import {ignoreStorageError} from '../services/deviceStorage';

const STORAGE_KEY = 'preferences';

/** Choices that belong to the device and outlast a sign-out. */
export const PreferencesModel = types
  .model('Preferences', {
    // Tells this device's clock events from those of others.
    deviceId: types.maybeNull(types.string),
    appearance: types.optional(types.enumeration(['system', 'light', 'dark']), 'system'),
    companyId: types.maybeNull(types.string),
    sellingStoreId: types.maybeNull(types.string),
    // The code of an invite link that was opened while signed out.
    pendingInviteCode: types.maybeNull(types.string),
  })
  .actions(self => ({
    restorePreferences: flow(function* () {
      const {storage} = getEnv(self);
      applySnapshot(self, (yield storage.readValue(STORAGE_KEY).catch(ignoreStorageError)) ?? {});
      onSnapshot(self, snapshot => storage.writeValue(STORAGE_KEY, snapshot).catch(ignoreStorageError));
    }),
    /** Return the device's id. The first call creates and stores it. */
    ensureDeviceId() {
      self.deviceId ??= createUuid();
      return self.deviceId;
    },
    setAppearance(appearance) {
      self.appearance = appearance;
    },
    selectCompany(companyId) {
      self.companyId = companyId;
    },
    setPendingInviteCode(code) {
      self.pendingInviteCode = code;
    },
    selectSellingStore(storeId) {
      self.sellingStoreId = storeId;
    },
  }));
