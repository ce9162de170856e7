import {getStateFromPath} from '@react-navigation/native';

import {INNER_ROUTES, TAB_ROUTES} from './routes';

export const TABS_ROUTE_NAME = 'Tabs';

function mapPaths(routes) {
  return Object.fromEntries(routes.map(route => [route.name, route.path]));
}

/** Every screen has an address: `/app/<path>` on the desktop, `shoplark://app/<path>` on the phone. */
function buildLinking(config) {
  return {prefixes: ['shoplark://'], config: {path: 'app', ...config}};
}

/** The first of `routes` stays under a linked screen, so that Back works after a reload or from a link. */
export function buildStackLinking(routes) {
  return buildLinking({initialRouteName: routes[0].name, screens: mapPaths(routes)});
}

export const WORKSPACE_LINKING = {
  ...buildLinking({screens: {...mapPaths(INNER_ROUTES), [TABS_ROUTE_NAME]: {screens: mapPaths(TAB_ROUTES)}}}),

  /** Put an inner screen's tab under it, so that Back works after a reload or from a link. */
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const innerRoute = INNER_ROUTES.find(route => route.name === state?.routes[0].name);
    if (innerRoute === undefined) {
      return state;
    }
    const tab = TAB_ROUTES.find(route => route.name === innerRoute.section) ?? TAB_ROUTES[0];
    return {
      index: 1,
      routes: [{name: TABS_ROUTE_NAME, state: {routes: [{name: tab.name}]}}, ...state.routes],
    };
  },
};
