import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';

import appConfig from './app.json';
import {App} from './src/App';
import {createNativePlatform} from './src/platform/native';
import {parseApiUrl} from './src/utils/urls';

const apiUrl = parseApiUrl(appConfig.apiUrl);
const platform = createNativePlatform();

function PhoneApp() {
  return <App platform={platform} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appConfig.name, () => PhoneApp);
