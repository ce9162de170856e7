import {createContext, useContext} from 'react';

export const AppStoreContext = createContext(null);

/** @returns {ReturnType<typeof import('../models/appStore').createAppStore>} */
export function useAppStore() {
  return useContext(AppStoreContext);
}
