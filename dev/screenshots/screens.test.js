import {findFocusedRoute, getStateFromPath} from '@react-navigation/native';

import {PATHS_BY_USER, resolveScreens, ROLES} from './screens.mjs';
import {buildStackLinking, WORKSPACE_LINKING} from '../../src/navigation/linking';
import {
  INNER_ROUTES,
  ONBOARDING_ROUTES,
  RESTRICTED_ROUTES,
  SIGNED_OUT_ROUTES,
  TAB_ROUTES,
} from '../../src/navigation/routes';
import {ACCOUNT_ROUTES} from '../../src/navigation/routes/account';
import {createShop} from '../../src/testing/shop';
import {hireMember} from '../../src/testing/staff';

function collectCapturedNames(user, {config}) {
  const paths = PATHS_BY_USER[user].map(template => `app/${template.replace(/\{.+\}/, 'id')}`);
  return new Set(paths.map(path => findFocusedRoute(getStateFromPath(path, config)).name));
}

function collectNames(routes) {
  return new Set(routes.map(route => route.name));
}

test.each(ROLES)('the paths of the %s cover the routes that the role permits', async role => {
  const shop = await createShop();
  const member = role === 'owner' ? shop.owner : await hireMember(shop, {role});
  const [{permissions}] = (await member.callApi('GET /me')).memberships;

  // The account routes look the same for everyone, and are captured for the applicants.
  const expectedRoutes = [...TAB_ROUTES, ...INNER_ROUTES]
    .filter(({name}) => !collectNames(ACCOUNT_ROUTES).has(name))
    .filter(({permission}) => !permission || permissions.includes(permission));

  expect(collectCapturedNames(role, WORKSPACE_LINKING)).toEqual(collectNames(expectedRoutes));
});

test.each([
  ['rejected', ONBOARDING_ROUTES],
  ['leaving', RESTRICTED_ROUTES],
  ['anonymous', SIGNED_OUT_ROUTES],
])('the paths of the %s user cover their navigator', (user, expectedRoutes) => {
  expect(collectCapturedNames(user, buildStackLinking(expectedRoutes))).toEqual(collectNames(expectedRoutes));
});

test('a placeholder takes the named field of its list’s first item', async () => {
  const callApi = async () => ({items: [{id: 'payslip-1', runId: 'run-1'}]});

  expect(await resolveScreens(['payslips/{/payslips#runId}'], callApi)).toEqual([
    {name: 'payslips-item', path: 'payslips/run-1'},
  ]);
});

test('a screen whose list is empty is left out', async () => {
  expect(await resolveScreens(['receipts/{/sales}'], async () => ({items: []}))).toEqual([]);
});
