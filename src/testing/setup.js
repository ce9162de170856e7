import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

import {network} from './network';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({asyncUtilTimeout: 20_000});

beforeEach(() => {
  // Responses from the real server update the screen at any moment, not only inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  network.resetNetwork();
});
