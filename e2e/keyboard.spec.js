import {expect, test} from './support/fixtures';

const MAX_TAB_COUNT = 60;

async function tabToControl(page, control) {
  await control.waitFor();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await control.evaluate(element => element === document.activeElement)) {
      return;
    }
    await page.keyboard.press('Tab');
  }
  throw new Error(`${control} has no focus after ${MAX_TAB_COUNT} presses of Tab`);
}

test('a sale can be made with the keyboard alone', async ({openApp, shop}, {project}) => {
  test.skip(project.name !== 'desktop', 'A phone has no Tab key');
  await shop.createProduct();
  const app = await openApp({account: shop.owner, path: 'sales'});
  await app.getTile({name: 'Oolong Tin'}).waitFor();

  await tabToControl(app.page, app.getLabeled('Search products'));
  await app.page.keyboard.type('oolong\n', {delay: 150});
  await tabToControl(app.page, app.getControl('button', /^Complete Sale/));
  await app.page.keyboard.press('Enter');

  await expect(app.getText('Sale complete')).toBeVisible();
});

test('Tab follows the order of a list after its cells were reused', async ({openApp, shop}, {project}) => {
  test.skip(project.name !== 'desktop', 'A phone has no Tab key');
  await shop.createProduct({name: 'Sencha'});
  const app = await openApp({account: shop.owner, path: 'sales'});
  await app.getTile({name: 'Sencha'}).waitFor();
  await shop.createProduct({name: 'Assam'});

  await tabToControl(app.page, app.getTile({name: 'Assam'}));
  await app.page.keyboard.press('Tab');

  await expect(app.getTile({name: 'Sencha'})).toBeFocused();
});
