import {AppPage} from './support/AppPage';
import {expect, test} from './support/fixtures';
import {createEmail, PASSWORD} from '../src/testing/shop';

async function openProviderPopup(app) {
  const [page] = await Promise.all([
    app.page.waitForEvent('popup'),
    app.pressButton('Continue with Demo ID'),
  ]);
  return new AppPage(page);
}

async function signInAtProvider(app, email) {
  const popup = await openProviderPopup(app);
  await popup.fillField('Email', email);
  await Promise.all([
    popup.page.waitForEvent('close'),
    popup.getControl('button', 'Sign in').click({noWaitAfter: true}),
  ]);
}

test('a new user signs in through the popup while the service worker is active', async ({openApp}) => {
  const app = await openApp();
  await app.waitForServiceWorker();

  await signInAtProvider(app, createEmail());

  await expect(app.getText('Welcome')).toBeVisible();
});

test('a password account is connected with its password', async ({openApp, shop}) => {
  const app = await openApp();

  await signInAtProvider(app, shop.owner.email);
  await app.fillField('Shoplark password', PASSWORD);
  await app.pressButton('Connect and sign in');

  await expect(app.getControl('tab', 'Sales')).toBeVisible();
});

test('signing in works after the first popup was closed', async ({openApp}) => {
  const app = await openApp();
  const popup = await openProviderPopup(app);
  await popup.page.close();

  await signInAtProvider(app, createEmail());

  await expect(app.getText('Welcome')).toBeVisible();
});
