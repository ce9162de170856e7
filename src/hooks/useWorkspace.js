import {useQuery} from '@tanstack/react-query';
import {createContext, useContext} from 'react';

export const WorkspaceContext = createContext(null);
export const MembershipContext = createContext(null);

/** @returns {Awaited<ReturnType<typeof import('../models/workspace').openWorkspace>>} */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}

/** @returns {import('../services/api/schema').components['schemas']['MembershipResponse']} */
export function useMembership() {
  return useContext(MembershipContext);
}

/** @param {import('../services/api/schema').components['schemas']['Permission']} permission */
export function usePermission(permission) {
  return useMembership().permissions.includes(permission);
}

/** The query of the device's catalog. Its `data` is available offline. */
export function useCatalog() {
  return useQuery(useWorkspace().catalogSync.queryOptions);
}
