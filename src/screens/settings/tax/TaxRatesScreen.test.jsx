import {screen} from '@testing-library/react-native';

import {pickOption} from '../../../testing/pickers';
import {fillField, pressButton, pressControl, renderApp} from '../../../testing/renderApp';
import {createStockedShop, submitWithLostResponse} from '../../../testing/selling';
import {listAuditActions} from '../../../testing/staff';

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

  test('is on every product even if the response is lost and never retried', async () => {
    await submitWithLostResponse('Save tax rate', 'POST /tax-rates');

    expect((await shop.getProduct(product)).taxRate).toMatchObject({name: 'VAT'});
  });

  test('offers no other products after a lost response, since it may already be on all of them', async () => {
    await submitWithLostResponse('Save tax rate', 'POST /tax-rates');

    await pressButton('Give this rate to: All products');

    expect(screen.getByRole('radio', {name: 'All products'})).toBeChecked();
    expect(screen.queryByRole('radio', {name: 'None for now'})).not.toBeOnTheScreen();
  });

  test('can be saved for no products', async () => {
    await pickOption('Give this rate to', 'None for now');

    await pressButton('Save tax rate');

    await screen.findByText('Tax rate saved');
    expect((await shop.getProduct(product)).taxRate).toBeNull();
  });

  test('makes one entry in the audit log', async () => {
    await pressButton('Save tax rate');

    await screen.findByText('Tax rate saved for 1 product');
    expect(await listAuditActions(shop)).toEqual(['tax_changed']);
  });
});

test('a second rate is included in prices if the first one is', async () => {
  await shop.addTaxRate({isIncluded: true});
  await renderTaxRates();

  await pressButton('New tax rate');

  expect(screen.getByRole('radio', {name: 'Included in prices'})).toBeChecked();
});

test('deleting a rate takes it off its products', async () => {
  await shop.addTaxRate();
  await renderTaxRates();

  await pressButton(/^Delete Sales tax [\d.]+%$/);
  await pressButton('Delete rate');

  expect(await screen.findByText('Tax is off')).toBeOnTheScreen();
  expect((await shop.getProduct(product)).taxRate).toBeFalsy();
});
