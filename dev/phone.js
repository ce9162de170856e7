import 'react-native-get-random-values';
import {AppRegistry, NativeModules} from 'react-native';

import {name} from '../app.json';
import {DevApp} from './DevApp';
import {createNativePlatform} from '../src/platform/native';

// The development server runs on the machine that served this bundle.
const [, host] = /^https?:\/\/([^:/]+)/.exec(NativeModules.SourceCode.getConstants().scriptURL);
const platform = createNativePlatform();

function PhoneDevApp() {
  return <DevApp platform={platform} apiUrl={`http://${host}:8000`} />;
}

AppRegistry.registerComponent(name, () => PhoneDevApp);
