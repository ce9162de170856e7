import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';

import {apiUrl, name} from './app.json';
import {App} from './src/App';
import {createNativePlatform} from './src/platform/native';
import {assertHttpsUrl} from './src/utils/urls';

assertHttpsUrl(apiUrl);
const platform = createNativePlatform();

function PhoneApp() {
  return <App platform={platform} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);
