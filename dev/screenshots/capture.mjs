// Captures the screens of a running `npm run dev`, and checks them with axe. dev/README.md lists the options.
import {availableParallelism} from 'node:os';
import {parseArgs} from 'node:util';

import {AxeBuilder} from '@axe-core/playwright';
import {chromium} from '@playwright/test';

import {ensureEmptyCompany, getEmptyCompanyUser, signIn} from './accounts.mjs';
import {PATHS_BY_USER, resolveScreens, ROLES} from './screens.mjs';
import config from '../../playwright.config.js';

const DEFAULT_OPTIONS = {
  app: 'http://localhost:5173/app',
  api: 'http://localhost:8000',
  users: Object.keys(PATHS_BY_USER).join(),
  widths: '320,390,820,1440',
  schemes: 'light,dark',
  states: 'ready,loading,empty,error,offline',
  paths: '.',
  workers: String(availableParallelism()),
};
// Longer than the app's animations, and than the 300 ms for which React keeps a Suspense fallback.
const SETTLE_TIME_MS = 500;
const POLL_INTERVAL_MS = 50;
const SERVER_ERROR = {code: 'internal_error', message: 'Something went wrong on the server. Try again.'};
const ROUTE_HANDLERS_BY_STATE = {
  loading: () => {},
  error: route => route.fulfill({status: 500, json: SERVER_ERROR}),
};

const {values: options} = parseArgs({
  options: Object.fromEntries(
    Object.entries(DEFAULT_OPTIONS).map(([name, value]) => [name, {type: 'string', default: value}]),
  ),
});

function listVariants() {
  const [users, widths, schemes, states] = ['users', 'widths', 'schemes', 'states'].map(name =>
    options[name].split(','),
  );
  const variants = users.flatMap(user =>
    widths.flatMap(width =>
      schemes.flatMap(scheme => states.map(state => ({user, width: Number(width), scheme, state}))),
    ),
  );
  return variants.filter(({user, state}) => state !== 'empty' || ROLES.includes(user));
}

/** The account keeps loading in every state, because no screen opens without it. */
function isDataUrl({origin, pathname}) {
  return origin === options.api && !/^\/(me$|app\/|auth\/|dev\/)/.test(pathname);
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

async function reportViolations(page, filePath) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  for (const {id, nodes} of violations.filter(({impact}) => ['serious', 'critical'].includes(impact))) {
    reportFailure(`${filePath}: ${id} on ${nodes.length} elements, such as ${nodes[0].html}`);
  }
}

/** Return `waitUntilIdle()`. The "networkidle" of Playwright occurs only once for each page load. */
function trackRequests(page) {
  const pendingRequests = new Set();
  let lastEndMs = 0;
  function endRequest(request) {
    pendingRequests.delete(request);
    lastEndMs = Date.now();
  }
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', endRequest);
  page.on('requestfailed', endRequest);

  return async function waitUntilIdle() {
    while (pendingRequests.size > 0 || Date.now() - lastEndMs < SETTLE_TIME_MS) {
      await page.waitForTimeout(POLL_INTERVAL_MS);
    }
  };
}

/** Return `openScreen(url)`, which resolves once that screen has stopped changing. */
function createScreenOpener(page, state) {
  const waitUntilIdle = trackRequests(page);
  return async function openScreen(url) {
    // Without a reload, the stalled requests of earlier screens would time out and show their errors.
    if (state === 'loading' || page.url() === 'about:blank') {
      await page.goto(url);
    } else {
      await page.evaluate(newUrl => {
        globalThis.history.pushState({}, '', newUrl);
        globalThis.dispatchEvent(new Event('popstate'));
      }, url);
    }
    await page.getByRole('heading').first().waitFor();
    await page.waitForTimeout(SETTLE_TIME_MS);
    if (state !== 'loading') {
      await waitUntilIdle();
    }
  };
}

async function captureVariant(browser, {user, width, scheme, state}) {
  const viewport = {width, height: width < 768 ? 844 : 900};
  const context = await browser.newContext({viewport, colorScheme: scheme, serviceWorkers: 'block'});
  const session =
    user !== 'anonymous' && (await signIn(options.api, state === 'empty' ? getEmptyCompanyUser(user) : user));
  if (session) {
    const tokensJson = JSON.stringify(session.tokens);
    await context.addInitScript(json => (localStorage['shoplark.tokens'] ??= json), tokensJson);
  }
  if (state in ROUTE_HANDLERS_BY_STATE) {
    await context.route(isDataUrl, ROUTE_HANDLERS_BY_STATE[state]);
  }
  const page = await context.newPage();
  const openScreen = createScreenOpener(page, state);
  const screens = await resolveScreens(
    PATHS_BY_USER[user].filter(path => new RegExp(options.paths).test(path)),
    session.callApi,
  );

  if (state === 'offline') {
    // A first visit caches the data that each screen then shows offline.
    for (const {path} of screens) {
      await openScreen(`${options.app}/${path}`);
    }
    await context.setOffline(true);
  }

  const outputDirectory = `dist/screenshots/${user}-${width}-${scheme}-${state}`;
  page.on('pageerror', error => reportFailure(`${outputDirectory}: ${error.message} at ${page.url()}`));
  for (const {name, path} of screens) {
    const filePath = `${outputDirectory}/${name}.png`;
    await openScreen(`${options.app}/${path}`);
    await page.screenshot({path: filePath});
    await reportViolations(page, filePath);
    if (page.url() !== `${options.app}/${path}`) {
      reportFailure(`${filePath}: expected the path ${path}, but the app opened ${page.url()}`);
    }
  }
  console.log(`${outputDirectory}: ${screens.length} screens`);
  await context.unrouteAll({behavior: 'ignoreErrors'});
  await context.close();
}

const variants = listVariants();
for (const role of new Set(variants.filter(({state}) => state === 'empty').map(({user}) => user))) {
  await ensureEmptyCompany(options.api, role);
}

const browser = await chromium.launch(config.use.launchOptions);
async function runWorker() {
  while (variants.length > 0) {
    await captureVariant(browser, variants.shift());
  }
}
await Promise.all(Array.from({length: Number(options.workers)}, runWorker));
await browser.close();
