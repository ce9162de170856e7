import {useState} from 'react';
import {useColorScheme} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';

import demoLogins from './demo-logins.json';
import {App} from '../src/App';
import {
  BottomSheet,
  ErrorNotice,
  Field,
  ListRow,
  RowGroup,
  SegmentedControl,
  Text,
  Touchable,
} from '../src/components';
import {signIn} from '../src/services/api/auth';
import {createTransport} from '../src/services/api/transport';
import {darkTheme, lightTheme, ThemeContext} from '../src/theme';
import {joinParts} from '../src/utils/text';

const FAULT_OPTIONS = [
  {value: 'none', label: 'Normal'},
  {value: 'delay', label: 'Delay'},
  {value: 'offline', label: 'Offline'},
  {value: 'refusal', label: 'Refusal'},
];

/** The app above a strip that opens the demo logins and the server's fault switch. */
export function DevApp({platform, apiUrl}) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [launchCount, setLaunchCount] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [fault, setFault] = useState(null);
  const [error, setError] = useState(null);
  const sendRequest = createTransport({baseUrl: apiUrl, onReachabilityChange: () => setError(null)});

  function openMenu() {
    setIsMenuOpen(true);
    sendRequest({method: 'get', url: '/dev/fault'}).then(setFault, setError);
  }

  function setFaultMode(mode) {
    sendRequest({method: 'put', url: '/dev/fault', data: {mode}}).then(setFault, setError);
  }

  /** Store the demo user's tokens and start the app again, as after a restart of the device. */
  async function signInAs({email}) {
    const http = {post: (url, data) => sendRequest({method: 'post', url, data})};
    await platform.tokenStorage.writeTokens(await signIn(http, {email, password: demoLogins.password}));
    setIsMenuOpen(false);
    setLaunchCount(launchCount + 1);
  }

  return (
    <SafeAreaProvider>
      <App key={launchCount} platform={platform} apiUrl={apiUrl} />
      <ThemeContext value={theme}>
        <SafeAreaView edges={['bottom']} style={{backgroundColor: theme.colors.indigoTint}}>
          <Touchable aria-label="Development tools" onPress={openMenu}>
            <Text variant="badge" color="indigo" align="center" style={{lineHeight: 24}}>
              Development tools
            </Text>
          </Touchable>
        </SafeAreaView>
        {isMenuOpen && (
          <BottomSheet title="Development tools" onClose={() => setIsMenuOpen(false)}>
            <ErrorNotice error={error} />
            <Field label="Server">
              <SegmentedControl
                label="Server"
                options={FAULT_OPTIONS}
                value={fault?.mode}
                onChange={setFaultMode}
              />
            </Field>
            <Field label="Demo logins">
              <RowGroup>
                {demoLogins.users.map(user => (
                  <ListRow
                    key={user.email}
                    title={user.fullName}
                    subtitle={joinParts([user.role, user.store, user.application])}
                    onPress={() => signInAs(user).catch(setError)}
                  />
                ))}
              </RowGroup>
            </Field>
          </BottomSheet>
        )}
      </ThemeContext>
    </SafeAreaProvider>
  );
}
