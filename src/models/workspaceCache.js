import {QUERY_ROOTS} from '../services/api/queryKeys';
import {SALE_QUERY_KEYS} from '../services/api/sales';
import {CACHE_PREFIX, ignoreStorageError} from '../services/deviceStorage';
import {persistQueries} from '../services/queryPersistence';

export const WORKSPACE_CACHE_PREFIX = `${CACHE_PREFIX}workspace:`;
const SCOPE_KEY = `${WORKSPACE_CACHE_PREFIX}scope`;
// The allowlist of queries that are available offline, besides the catalog. A fetch rewrites its whole group.
const PERSISTED_GROUPS = [
  {
    storageKey: `${WORKSPACE_CACHE_PREFIX}queries`,
    queryKeys: [[QUERY_ROOTS.clock], [QUERY_ROOTS.dashboard], SALE_QUERY_KEYS.unfilteredList],
  },
  {
    storageKey: `${WORKSPACE_CACHE_PREFIX}finance`,
    queryKeys: [
      [QUERY_ROOTS.finance, 'statement'],
      [QUERY_ROOTS.finance, 'entries'],
      [QUERY_ROOTS.finance, 'balances'],
      [QUERY_ROOTS.finance, 'receivables'],
      [QUERY_ROOTS.payables, 'list'],
    ],
  },
];
const ROOTS_WITHOUT_OTHERS_NAMES = [QUERY_ROOTS.account, QUERY_ROOTS.catalog, QUERY_ROOTS.clock];

/** Remove the company data in memory, and the stored data unless it was cached under `scope`. */
export async function clearOtherScopes({queryClient, storage}, scope) {
  queryClient.removeQueries({
    predicate: query => query.queryKey[0] !== QUERY_ROOTS.account && !query.isActive(),
  });
  if ((await storage.readValue(SCOPE_KEY).catch(ignoreStorageError)) !== scope) {
    await storage.removeCachedValues(WORKSPACE_CACHE_PREFIX).catch(ignoreStorageError);
    await storage.writeValue(SCOPE_KEY, scope).catch(ignoreStorageError);
  }
}

/**
 * Restore and keep storing a workspace's offline queries. The server increments the company's
 * `peopleRevision` when it hides a person, and names cached under an earlier revision are never shown again.
 */
export async function openQueryCache({queryClient, storage}, {scope, peopleRevision}) {
  let cachedRevision = peopleRevision;
  const getScope = () => `${scope}:${cachedRevision}`;
  const stopFunctions = await Promise.all(
    PERSISTED_GROUPS.map(group => persistQueries({queryClient, storage, getScope, ...group})),
  );

  function applyPeopleRevision(revision) {
    if (revision === cachedRevision) {
      return;
    }
    cachedRevision = revision;
    const predicate = ({queryKey}) => !ROOTS_WITHOUT_OTHERS_NAMES.includes(queryKey[0]);
    for (const {storageKey, queryKeys} of PERSISTED_GROUPS) {
      storage.runExclusive(CACHE_PREFIX, () => storage.removeValue(storageKey)).catch(ignoreStorageError);
      // A reset would unmount an open form, so only the queries that could be stored again are reset.
      queryKeys.forEach(queryKey => queryClient.resetQueries({queryKey, predicate}));
    }
    queryClient.removeQueries({predicate, type: 'inactive'});
    // A response in transit may still hold the name.
    queryClient.cancelQueries({predicate}).then(() => queryClient.invalidateQueries({predicate}));
    // The clock must work offline, and is stored again only by a fetch.
    queryClient.invalidateQueries({queryKey: [QUERY_ROOTS.clock]});
  }

  return {applyPeopleRevision, stopPersisting: () => stopFunctions.forEach(stopGroup => stopGroup())};
}
