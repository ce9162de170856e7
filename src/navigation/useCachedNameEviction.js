import {useEffect} from 'react';

import {useMembership, useWorkspace} from '../hooks/useWorkspace';

/** Drops cached names when a person is hidden: at once if connected, or else on the next connection. */
export function useCachedNameEviction() {
  const {queryCache} = useWorkspace();
  const {peopleRevision} = useMembership().company;
  useEffect(() => queryCache.applyPeopleRevision(peopleRevision), [queryCache, peopleRevision]);
}
