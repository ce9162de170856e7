import {ActivityIndicator} from 'react-native';

import {Logo} from '../../assets/Logo';
import {QueryFallback, Screen, Stack} from '../../components';
import {SignOutFootnote} from '../common/SignOutFootnote';

/** Shown while the session or the account (`query`) loads. */
export function StartupScreen({query}) {
  return (
    <Screen>
      {query?.error ? (
        <>
          <QueryFallback query={query} />
          <SignOutFootnote />
        </>
      ) : (
        <Stack flex={1} gap="xl" align="center" justify="center">
          <Logo size={72} />
          <ActivityIndicator accessibilityLabel="Loading" />
        </Stack>
      )}
    </Screen>
  );
}
