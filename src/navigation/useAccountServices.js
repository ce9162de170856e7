import {useEffect} from 'react';

import {useAppStore} from '../hooks/useAppStore';
import {startBackgroundQueues} from '../models/backgroundQueues';
import {startLiveUpdates} from '../models/liveUpdates';
import {createRefetchScheduler} from '../services/queryClient';

/** Run what the signed-in `account` needs while `membership`, or none if it is null, is selected. */
export function useAccountServices(account, membership) {
  const store = useAppStore();
  const {services, connection, preferences} = store;
  const openCompanyId = membership?.company.id;

  useEffect(() => {
    store.switchWorkspace(membership);
  }, [store, membership]);

  // Without a stored choice, joining a second company could replace the open one in the middle of a sale.
  useEffect(() => {
    if (openCompanyId !== undefined) {
      preferences.selectCompany(openCompanyId);
    }
  }, [preferences, openCompanyId]);

  useEffect(() => {
    const companyIds = [...account.memberships.map(({company}) => company.id), ...account.formerCompanyIds];
    return startBackgroundQueues(services, {
      companyIds: companyIds.filter(id => id !== openCompanyId),
      userId: account.id,
      connection,
    });
  }, [services, connection, account, openCompanyId]);

  // A workspace has its own connection. Without one, this tells an applicant of the decision.
  useEffect(() => {
    if (openCompanyId !== undefined) {
      return undefined;
    }
    const refetchScheduler = createRefetchScheduler(services.queryClient);
    const liveUpdates = startLiveUpdates(services, {connection, refetchScheduler});
    return () => {
      liveUpdates.stopUpdates();
      refetchScheduler.cancelRefetch();
    };
  }, [services, connection, openCompanyId]);
}
