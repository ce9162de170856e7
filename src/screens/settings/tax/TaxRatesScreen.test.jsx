import {screen} from '@testing-library/react-native';

import {fillField, pressButton, pressControl, renderApp} from '../../../testing/renderApp';
import {createStockedShop, submitWithLostResponse} from '../../../testing/selling';

let shop;
let product;

beforeEach(async () => {
  ({shop, product} = await createStockedShop());
});

const renderTaxRates = () => renderApp({account: shop.owner, path: 'settings/tax'});

describe('the first rate', () => {
  beforeEach(async () => {
    await renderTaxRates();
    await pressButton('Add a tax rate');
    await fillField('Name on receipts', 'VAT');
    await fillField('Percent', '7,5');
  });

  test('applies to every product', async () => {
    await pressControl('radio', 'Included in prices');

    await pressButton('Save tax rate');

    expect(await screen.findByText('7.5% included · 1 product · default')).toBeOnTheScreen();
  });

  test('is refused above 100 percent', async () => {
    await fillField('Percent', '101');

    await pressButton('Save tax rate');

    expect(await screen.findByText('Enter 0 to 100, with up to 3 decimals.')).toBeOnTheScreen();
  });

  test('is created once, with the later edits, when the first response is lost', async () => {
    await submitWithLostResponse('Save tax rate', 'POST /tax-rates');
    await fillField('Percent', '20');

    await pressButton('Save tax rate');

    await screen.findByText('Tax rate saved for 1 product');
    const {items} = await shop.owner.callApi('GET /tax-rates');
    expect(items.map(rate => Number(rate.percent))).toEqual([20]);
  });
});

test('deleting a rate takes it off its products', async () => {
  await shop.addTaxRate();
  await renderTaxRates();

  await pressButton('Delete Sales tax');
  await pressButton('Delete rate');

  expect(await screen.findByText('Tax is off')).toBeOnTheScreen();
  expect((await shop.getProduct(product)).taxRate).toBeFalsy();
});
