import {useIsFocused, useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';

import {ConfirmSheet} from './BottomSheet';

export function DiscardSheet(props) {
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      {...props}
    />
  );
}

/**
 * While `hasEdits`, asks before the screen is left, and calls any `onDiscard` if the user confirms.
 * Once `isSaved`, calls `onLeave`, which by default goes back.
 */
export function DiscardGuard({hasEdits, isSaved = false, onDiscard, onLeave}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasEdits && !isSaved, ({data}) => setBlockedAction(data.action));
  const isFocused = useIsFocused();
  const leaveScreen = useEffectEvent(() => (onLeave ? onLeave() : navigation.goBack()));
  useEffect(() => {
    if (isSaved && isFocused) {
      leaveScreen();
    }
  }, [isFocused, isSaved]);

  return (
    blockedAction && (
      <DiscardSheet
        onConfirm={() => {
          setBlockedAction(null);
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
