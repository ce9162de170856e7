import {useEffect} from 'react';

import {Notice} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {buildQueueKeyPrefix} from '../../models/SyncQueueModel';
import {useAccount} from '../../services/api/account';
import {ignoreStorageError} from '../../services/deviceStorage';
import {OfflineNotice} from '../common/ConnectionBanner';
import {SignOutFootnote} from '../common/SignOutFootnote';
import {WelcomeFrame} from '../common/WelcomeFrame';

const QUEUE_POLL_INTERVAL_MS = 500;

/** Keeps an erased account signed in until the device has sent its queued items. */
export function ErasedAccountView() {
  const {services, session} = useAppStore();
  const {formerCompanyIds} = useAccount().data;
  useEffect(() => {
    async function signOutIfQueuesAreEmpty() {
      const keys = await Promise.all(
        formerCompanyIds.map(id => services.storage.listKeys(buildQueueKeyPrefix(id))),
      );
      if (keys.flat().length === 0) {
        clearInterval(timer);
        await session.signOut();
      }
    }
    const timer = setInterval(
      () => signOutIfQueuesAreEmpty().catch(ignoreStorageError),
      QUEUE_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [services, session, formerCompanyIds]);

  return (
    <WelcomeFrame title="Your data is deleted" subtitle="Your account and personal details have been erased.">
      <OfflineNotice activity="Syncing" />
      <Notice message="You’ll be signed out once this device has synced its last sales and clock times." />
      <SignOutFootnote />
    </WelcomeFrame>
  );
}
