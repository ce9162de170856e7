import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {ErrorBoundary, HasTabBarContext, Row, ScreenHeader, Stack as Column} from '../components';
import {useLowStockToasts} from '../screens/stock/useLowStockToasts';
import {useClockState} from '../services/api/attendance';
import {useLayout} from '../theme';
import {TABS_ROUTE_NAME, WORKSPACE_LINKING} from './linking';
import {NavigationRoot} from './NavigationRoot';
import {INNER_ROUTES, TAB_ROUTES} from './routes';
import {Sidebar} from './Sidebar';
import {TabBar} from './TabBar';
import {TabScene} from './TabScene';
import {useCachedNameEviction} from './useCachedNameEviction';
import {usePermittedRoutes} from './usePermittedRoutes';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function TabNavigator() {
  const tabRoutes = usePermittedRoutes(TAB_ROUTES);
  const {isDesktop} = useLayout();
  return (
    <HasTabBarContext value={!isDesktop}>
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{headerShown: false}}
        screenLayout={props => <TabScene {...props} />}
        tabBar={props => !isDesktop && <TabBar {...props} />}>
        {tabRoutes.map(({name, component}) => (
          <Tabs.Screen key={name} name={name} component={component} options={{title: name}} />
        ))}
      </Tabs.Navigator>
    </HasTabBarContext>
  );
}

/** The sidebar sits beside the whole stack, so it stays visible on inner screens. */
function SidebarLayout({state, navigation, children}) {
  const {isDesktop} = useLayout();
  return (
    <Row flex={1} align="stretch">
      {isDesktop && <Sidebar state={state} navigation={navigation} />}
      <Column flex={1} role="main">
        {children}
      </Column>
    </Row>
  );
}

function renderInnerScreen({route, children}) {
  const {title} = INNER_ROUTES.find(({name}) => name === route.name);
  return <ErrorBoundary header={<ScreenHeader title={title} />}>{children}</ErrorBoundary>;
}

export function WorkspaceNavigator() {
  const innerRoutes = usePermittedRoutes(INNER_ROUTES);
  useLowStockToasts();
  useCachedNameEviction();
  // Keeps the stored clock state current on every screen, for when the device goes offline.
  useClockState({notifyOnChangeProps: []});

  return (
    <NavigationRoot linking={WORKSPACE_LINKING} homeRouteName={TABS_ROUTE_NAME}>
      <Stack.Navigator screenOptions={{headerShown: false}} layout={props => <SidebarLayout {...props} />}>
        <Stack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
        {innerRoutes.map(({name, title, component, options}) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{title, ...options}}
            layout={renderInnerScreen}
          />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
