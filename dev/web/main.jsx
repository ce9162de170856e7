import {createRoot} from 'react-dom/client';

import {createBrowserPlatform} from '../../src/platform/browser';
import '../../web/page.css';
import {DevApp} from '../DevApp';

createRoot(document.getElementById('root')).render(
  <DevApp platform={createBrowserPlatform()} apiUrl={`http://${window.location.hostname}:8000`} />,
);
