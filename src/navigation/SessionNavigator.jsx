import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';

import {buildStackLinking} from './linking';
import {NavigationRoot} from './NavigationRoot';
import {ONBOARDING_ROUTES, RESTRICTED_ROUTES, SIGNED_OUT_ROUTES} from './routes';
import {useAccountServices} from './useAccountServices';
import {WorkspaceNavigator} from './WorkspaceNavigator';
import {useAppStore} from '../hooks/useAppStore';
import {MembershipContext, WorkspaceContext} from '../hooks/useWorkspace';
import {getWorkspaceScope} from '../models/workspace';
import {StartupScreen} from '../screens/auth/StartupScreen';
import {useAccount} from '../services/api/account';
import {HttpClientContext} from '../services/api/httpClient';

const Stack = createNativeStackNavigator();

function PlainNavigator({routes}) {
  const [linking] = useState(() => buildStackLinking(routes));
  return (
    <NavigationRoot linking={linking} homeRouteName={routes[0].name}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {routes.map(({name, title, component}) => (
          <Stack.Screen key={name} name={name} component={component} options={{title}} />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}

const AccountNavigator = observer(function AccountNavigator({account}) {
  const {preferences, workspace} = useAppStore();
  const {memberships} = account;
  const membership =
    memberships.find(({company}) => company.id === preferences.companyId) ?? memberships[0] ?? null;
  useAccountServices(account, membership);

  if (account.deletionDueAt) {
    return <PlainNavigator key="restricted" routes={RESTRICTED_ROUTES} />;
  }
  if (membership === null) {
    return <PlainNavigator key="onboarding" routes={ONBOARDING_ROUTES} />;
  }
  if (workspace?.scope !== getWorkspaceScope(membership)) {
    return <StartupScreen />;
  }
  return (
    <MembershipContext value={membership}>
      <WorkspaceContext value={workspace}>
        <HttpClientContext value={workspace.http}>
          <WorkspaceNavigator />
        </HttpClientContext>
      </WorkspaceContext>
    </MembershipContext>
  );
});

function AccountLoader() {
  const accountQuery = useAccount();
  if (accountQuery.data === undefined) {
    return <StartupScreen query={accountQuery} />;
  }
  return <AccountNavigator account={accountQuery.data} />;
}

/** Chooses the screens by sign-in state: signed out, without a company, or inside a company. */
export const SessionNavigator = observer(function SessionNavigator() {
  const {session} = useAppStore();
  if (session.status === 'restoring') {
    return <StartupScreen />;
  }
  return session.status === 'signedIn' ? <AccountLoader /> : <PlainNavigator routes={SIGNED_OUT_ROUTES} />;
});
