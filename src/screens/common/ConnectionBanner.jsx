import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';

import {Notice} from '../../components';
import {useAppStore} from '../../hooks/useAppStore';
import {useWorkspace} from '../../hooks/useWorkspace';
import {describeQueueItems, getItemNoun} from '../../utils/queueItems';
import {formatPlural} from '../../utils/text';

function describeOutage({isDeviceOnline}) {
  return isDeviceOnline ? "Can't reach server" : 'You’re offline';
}

/** Says that the device is offline or has items to sync, and leads to the Sync screen. */
export const ConnectionBanner = observer(function ConnectionBanner() {
  const navigation = useNavigation();
  const {connection} = useAppStore();
  const {attentionCount, isStorageUnreadable, pendingItems, refusedItems} = useWorkspace().queue;
  const noun = getItemNoun(refusedItems);

  const queueMessages = [
    pendingItems.length > 0 && `${describeQueueItems(pendingItems)} pending sync`,
    attentionCount > 0 && `${formatPlural(attentionCount, `${noun} needs`, `${noun}s need`)} attention`,
    isStorageUnreadable && 'Saved sales can’t be read',
  ].filter(Boolean);
  const messages = connection.isOffline ? [describeOutage(connection), ...queueMessages] : queueMessages;
  if (messages.length === 0) {
    return null;
  }
  return (
    <Notice
      tone={attentionCount > 0 || isStorageUnreadable ? 'danger' : 'warning'}
      icon={connection.isOffline ? 'cloud-off-outline' : 'cloud-sync-outline'}
      message={messages.join(' · ')}
      action={queueMessages.length > 0 && {label: 'View', onPress: () => navigation.navigate('Sync')}}
    />
  );
});

/** While offline, says that `activity` ("Saving a product") needs the server. */
export const OfflineNotice = observer(function OfflineNotice({activity}) {
  const {connection} = useAppStore();
  return (
    !connection.isDeviceOnline && (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        message="You’re offline"
        detail={`${activity} needs a connection.`}
      />
    )
  );
});
