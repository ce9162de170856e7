import {showToast} from '../../components';
import {usePlatform} from '../../platform';

/** Return `shareText({title, text})`, which tells the user if the `contentName` was copied or not shared. */
export function useShareText(contentName) {
  const platform = usePlatform();
  return async function shareText(content) {
    try {
      if ((await platform.shareText(content)) === 'copied') {
        showToast(`${contentName} copied. Paste it where you need it.`);
      }
    } catch {
      showToast(`${contentName} couldn’t be shared.`, 'danger');
    }
  };
}
