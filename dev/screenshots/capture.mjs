// Captures the screens of a running `npm run dev`, and checks them with axe. dev/README.md lists the options.
import {readFileSync} from 'node:fs';
import {parseArgs} from 'node:util';

import {AxeBuilder} from '@axe-core/playwright';
import {chromium} from '@playwright/test';

import {PATHS_BY_USER} from './screens.mjs';
import config from '../../playwright.config.js';

const DEFAULT_OPTIONS = {
  app: 'http://localhost:5173/app',
  api: 'http://localhost:8000',
  users: Object.keys(PATHS_BY_USER).join(),
  widths: '320,390,820,1440',
  schemes: 'light,dark',
  states: 'ready,loading,empty,error,offline',
  paths: '.',
};
const SETTLE_TIME_MS = 400;
// The app retries a failed read before it shows the error.
const ERROR_SETTLE_TIME_MS = 3500;
const SERVER_ERROR = {code: 'internal_error', message: 'Something went wrong on the server. Try again.'};

const ROUTE_HANDLERS_BY_STATE = {
  ready: route => route.continue(),
  loading: () => {},
  async empty(route) {
    const response = await route.fetch();
    await route.fulfill({response, json: {...(await response.json()), items: [], nextCursor: null}});
  },
  error: route => route.fulfill({status: 500, json: SERVER_ERROR}),
  offline: route => route.abort('internetdisconnected'),
};

const {values: options} = parseArgs({
  options: Object.fromEntries(
    Object.entries(DEFAULT_OPTIONS).map(([name, value]) => [name, {type: 'string', default: value}]),
  ),
});
const {password} = JSON.parse(readFileSync('dev/demo-logins.json', 'utf8'));

function listVariants() {
  const [users, widths, schemes, states] = ['users', 'widths', 'schemes', 'states'].map(name =>
    options[name].split(','),
  );
  return users.flatMap(user =>
    widths.flatMap(width =>
      schemes.flatMap(scheme => states.map(state => ({user, width: Number(width), scheme, state}))),
    ),
  );
}

/** Resolve to the request headers of `user`. */
async function signIn(context, user) {
  const data = {email: `${user}@cornertea.example`, password};
  const tokens = await (await context.request.post(`${options.api}/auth/login`, {data})).json();
  await context.addInitScript(text => localStorage.setItem('shoplark.tokens', text), JSON.stringify(tokens));
  return {Authorization: `Bearer ${tokens.accessToken}`};
}

async function resolvePath(context, headers, template) {
  const [placeholder, listPath] = template.match(/\{(.+)\}/) ?? [];
  if (!placeholder) {
    return template;
  }
  const {items} = await (await context.request.get(options.api + listPath, {headers})).json();
  return template.replace(placeholder, items[0].id);
}

/** The account keeps loading in every state, because no screen opens without it. */
function isDataUrl({origin, pathname}) {
  return origin === options.api && !/^\/(me$|app\/|auth\/|dev\/|files\/)/.test(pathname);
}

async function reportViolations(page, fileName) {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  for (const {id, nodes} of violations.filter(({impact}) => ['serious', 'critical'].includes(impact))) {
    console.error(`${fileName}: ${id} on ${nodes.length} elements, such as ${nodes[0].html}`);
    process.exitCode = 1;
  }
}

async function captureVariant(browser, {user, width, scheme, state}) {
  const viewport = {width, height: width < 768 ? 844 : 900};
  const context = await browser.newContext({viewport, colorScheme: scheme, serviceWorkers: 'block'});
  const headers = user === 'anonymous' ? {} : await signIn(context, user);
  await context.route(isDataUrl, ROUTE_HANDLERS_BY_STATE[state]);
  const page = await context.newPage();

  for (const template of PATHS_BY_USER[user].filter(path => new RegExp(options.paths).test(path))) {
    const name = template.replace(/\{.+\}/, 'item').replaceAll('/', '-');
    const path = `dist/screenshots/${user}-${width}-${scheme}-${state}/${name}.png`;
    const url = `${options.app}/${await resolvePath(context, headers, template)}`;
    await page.goto(url, {waitUntil: state === 'loading' ? 'load' : 'networkidle'});
    await page.waitForTimeout(['error', 'offline'].includes(state) ? ERROR_SETTLE_TIME_MS : SETTLE_TIME_MS);
    await page.screenshot({path});
    await reportViolations(page, path);
  }
  await context.unrouteAll({behavior: 'ignoreErrors'});
  await context.close();
}

const browser = await chromium.launch(config.use.launchOptions);
for (const variant of listVariants()) {
  await captureVariant(browser, variant);
}
await browser.close();
