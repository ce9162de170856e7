import {createRoot} from 'react-dom/client';

import {App} from '../src/App';
import {createBrowserPlatform} from '../src/platform/browser';
import './page.css';

createRoot(document.getElementById('root')).render(
  <App platform={createBrowserPlatform()} apiUrl={window.location.origin} />,
);
