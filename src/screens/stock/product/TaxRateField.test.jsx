import {screen} from '@testing-library/react-native';

import {pickOption} from '../../../testing/pickers';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';
import {createShop} from '../../../testing/shop';

let shop;

beforeEach(async () => {
  shop = await createShop();
  await shop.addTaxRate({name: 'VAT', percent: '20', isIncluded: true});
  await renderApp({account: shop.owner, path: 'product-form'});
  await fillField('Name', 'Sencha');
  await fillField('Price', '12');
  await screen.findByLabelText('Tax: VAT 20%, included');
});

async function saveProduct() {
  await pressButton('Save product');
  await screen.findByText('Product added');
  return (await shop.listProducts())[0];
}

test('a new product gets the default rate', async () => {
  expect((await saveProduct()).taxRate).toMatchObject({name: 'VAT'});
});

test('a new product can be exempt from the default rate', async () => {
  await pickOption('Tax', 'No tax');

  expect((await saveProduct()).taxRate).toBeFalsy();
});

test.each([
  ['6', 'You keep $4.00 (40%) of each sale.'],
  ['11', 'The price without tax is below the cost.'],
])('the margin at a cost of %s leaves out the included tax', async (cost, message) => {
  await fillField(/^Cost/, cost);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});
