import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {DiscardSheet} from '../../../../components';

/**
 * Delays leaving the builder until `draft` is saved. It offers to discard instead if the save fails, a photo
 * is uploading, or the user tries to leave a second time. A deleted draft is left at once.
 */
export function LeaveGuard({draft: {isSaved, saveError, isDeleted}, isUploading}) {
  const navigation = useNavigation();
  const [blockedExit, setBlockedExit] = useState(null);
  const canLeave = isDeleted || (isSaved && !isUploading);
  const needsConfirmation = blockedExit !== null && (blockedExit.needsConfirmation || saveError !== null);

  usePreventRemove(!canLeave, ({data: {action}}) =>
    setBlockedExit({action, needsConfirmation: isUploading || blockedExit !== null}),
  );
  useEffect(() => {
    if (isDeleted) {
      navigation.popTo('Tabs', {screen: 'Sales', params: {view: 'activities'}});
    } else if (canLeave && blockedExit !== null) {
      navigation.dispatch(blockedExit.action);
    }
  }, [isDeleted, canLeave, blockedExit, navigation]);

  function discardEdits() {
    setBlockedExit(null);
    navigation.dispatch(blockedExit.action);
  }

  return (
    needsConfirmation &&
    !canLeave && <DiscardSheet onConfirm={discardEdits} onClose={() => setBlockedExit(null)} />
  );
}
