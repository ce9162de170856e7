import {useState} from 'react';

import {usePlatform} from '../../../platform';

/** The state of the camera scanner. `openScanner` asks for the permission first. */
export function useCameraScanner() {
  const {cameraScanner} = usePlatform();
  const [status, setStatus] = useState('closed');
  return {
    isSupported: cameraScanner !== null,
    isOpen: status === 'open',
    isDenied: status === 'denied',
    openScanner: async () => setStatus((await cameraScanner.requestPermission()) ? 'open' : 'denied'),
    closeScanner: () => setStatus('closed'),
  };
}
