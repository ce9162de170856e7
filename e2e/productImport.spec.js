import {writeFile} from 'node:fs/promises';

import {expect, test} from './support/fixtures';

test('the previewed rows are imported, also if the file is saved again meanwhile', async ({
  openApp,
  shop,
}) => {
  const filePath = test.info().outputPath('items.csv');
  await writeFile(filePath, 'SKU;Name;Price;Stock\nTEA-1;绿茶;4,50;12\nCUP;Cup;free;1\n');
  const app = await openApp({account: shop.owner, path: 'stock'});
  await app.pressButton('Import from a file');

  await app.chooseFile('Choose a file', filePath);
  await expect(app.getLabeled('Left out: 1')).toBeVisible();
  await writeFile(filePath, 'SKU;Name;Price\nPOT;Teapot;28\n');
  await app.pressButton('Import 1 product');
  await app.pressButton('Done');

  await expect(app.getControl('button', /绿茶/)).toBeVisible();
  expect(await shop.listProducts()).toMatchObject([{sku: 'TEA-1', price: '4.50', stockLevels: [{qty: 12}]}]);
});
