import {readFile} from 'node:fs/promises';

import {expect, test} from './support/fixtures';
import {PASSWORD} from '../src/testing/shop';
import {createApplicant, hireMember} from '../src/testing/staff';

test('a deletion request hides the name in the open staff list, and the owner erases it', async ({
  openApp,
  shop,
}) => {
  const cashier = await hireMember(shop);
  const ownerApp = await openApp({account: shop.owner, path: 'team'});
  const cashierApp = await openApp({account: cashier, path: 'settings'});
  await expect(ownerApp.getText('Ana Ruiz')).toBeVisible();

  await cashierApp.pressButton(/Your data/);
  await cashierApp.pressButton('Request deletion');
  await cashierApp.fillField('Your password', PASSWORD);
  await cashierApp.pressButton('Delete my data');

  await expect(cashierApp.getText('Deletion requested')).toBeVisible();
  await expect(ownerApp.getText(/^Former staff \w{4}$/)).toBeVisible();
  await expect(ownerApp.page.getByText('Ana Ruiz')).toHaveCount(0);

  await ownerApp.pressButton('Back');
  await ownerApp.pressControl('tab', 'Dashboard');
  await expect(ownerApp.getText('1 open deletion request')).toBeVisible();
  await ownerApp.pressButton('View');
  await ownerApp.pressButton(/Former staff.*30 days left/);
  await ownerApp.pressButton('Erase now');
  await ownerApp.pressButton('Erase for good');

  await expect(ownerApp.getText(/^Erased on/)).toBeVisible();
  await expect(cashierApp.getControl('button', 'Sign in')).toBeVisible();
});

test('an applicant downloads their data and ID photo', async ({openApp, shop}) => {
  const app = await openApp({account: await createApplicant(shop), path: 'your-data'});

  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Download a copy'),
  ]);

  expect(download.suggestedFilename()).toBe('shoplark-your-data.zip');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^PK.*your-data\.html.*id-photo-1\.jpg/s);
});
