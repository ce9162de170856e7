import {test as baseTest, expect} from '@playwright/test';

import {AppPage} from './AppPage';
import {createSession, createShop} from '../../src/testing/shop';

export {expect};

/** Runs in the page. */
function throwOnPolicyViolation() {
  document.addEventListener('securitypolicyviolation', ({violatedDirective, blockedURI}) => {
    throw new Error(`Content Security Policy directive ${violatedDirective} blocked ${blockedURI}`);
  });
}

async function buildStorageState(account) {
  const tokens = {name: 'shoplark.tokens', value: JSON.stringify(await createSession(account))};
  return {cookies: [], origins: [{origin: process.env.TEST_API_URL, localStorage: [tokens]}]};
}

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  shop: async ({}, provideFixture) => provideFixture(await createShop()),

  /**
   * `openApp({account, path})` opens the app on a new device, signed in as `account` if given, and resolves
   * to its AppPage. An uncaught error or a CSP violation on any device fails the test.
   */
  async openApp({browser}, provideFixture) {
    const contexts = [];
    const pageErrors = [];

    await provideFixture(async ({account, path = ''} = {}) => {
      const context = await browser.newContext({storageState: account && (await buildStorageState(account))});
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error()));
      await context.addInitScript(throwOnPolicyViolation);
      return AppPage.openPage(context, path);
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
