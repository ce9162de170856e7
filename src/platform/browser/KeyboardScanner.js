import {useEffect, useEffectEvent} from 'react';

// A scanner types a code within a few milliseconds per key; a longer pause starts a new code.
const MAX_KEY_INTERVAL_MS = 150;

export function KeyboardScanner({onScan}) {
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    let code = '';
    let lastKeyTime = 0;

    function handleKeyDown(event) {
      if (event.target.closest('input, textarea, [aria-modal]') || event.ctrlKey || event.metaKey) {
        return;
      }
      if (event.timeStamp - lastKeyTime > MAX_KEY_INTERVAL_MS) {
        code = '';
      }
      lastKeyTime = event.timeStamp;

      // Inside a scan, Enter and Space must not also press the control that has focus.
      if (code !== '' && (event.key === 'Enter' || event.key.length === 1)) {
        event.preventDefault();
        event.stopPropagation();
      }
      if (event.key.length === 1) {
        code = (code + event.key).trimStart();
      } else if (event.key === 'Enter' && code !== '') {
        reportScan(code);
        code = '';
      }
    }

    window.addEventListener('keydown', handleKeyDown, {capture: true});
    return () => window.removeEventListener('keydown', handleKeyDown, {capture: true});
  }, []);

  return null;
}
