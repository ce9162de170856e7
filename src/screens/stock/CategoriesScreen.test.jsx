import {screen} from '@testing-library/react-native';

import {fillField, pressButton, renderApp} from '../../testing/renderApp';
import {createStockedShop} from '../../testing/selling';

let shop;
let product;

beforeEach(async () => {
  ({shop, product} = await createStockedShop({category: 'Tins'}));
  await shop.createProduct({name: 'Sencha', category: 'Leaves'});
  await renderApp({account: shop.owner, path: 'categories'});
  await pressButton(/Tins/);
});

test('the name of another category merges the two', async () => {
  await fillField('Name', 'Leaves');
  await pressButton('Save');

  expect(await screen.findByText('2 products')).toBeOnTheScreen();
});

test('removing a category keeps its products', async () => {
  await pressButton('Remove category');
  await pressButton('Remove');
  await screen.findByText('Category removed');

  expect(await shop.getProduct(product)).toMatchObject({category: null, archived: false});
});
