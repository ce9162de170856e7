import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Have a phone's screen reader speak `message`, if any, when it changes. iOS has no live regions. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
