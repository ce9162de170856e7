import {screen} from '@testing-library/react-native';

import {network} from '../../../testing/network';
import {pressButton} from '../../../testing/renderApp';
import {
  completeSale,
  createStockedShop,
  renderPointOfSale,
  startCheckout,
  syncQueuedSales,
} from '../../../testing/selling';

let shop;

beforeEach(async () => {
  ({shop} = await createStockedShop());
});

async function startTaxedCheckout(rateFields) {
  const taxRate = await shop.addTaxRate(rateFields);
  await renderPointOfSale(shop.owner);
  await startCheckout();
  return taxRate;
}

function changePercent({id, name, isIncluded, isDefault}, percent) {
  return shop.owner.callApi(`PUT /tax-rates/${id}`, {name, isIncluded, isDefault, percent});
}

describe.each([
  {mode: 'added', label: 'Sales tax 8.875%', tax: '1.24', total: '15.24'},
  {mode: 'included', label: 'Includes Sales tax 8.875%', tax: '1.14', total: '14.00'},
])('$mode tax', ({mode, label, tax, total}) => {
  let taxRate;

  beforeEach(async () => {
    taxRate = await startTaxedCheckout({isIncluded: mode === 'included'});
  });

  test('is the same on the cart, the receipt and the server', async () => {
    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText(`$${tax}`)).toBeOnTheScreen();

    await pressButton(`Complete Sale · $${total}`);

    expect(await screen.findByLabelText(`${label}: $${tax}`)).toBeOnTheScreen();
    await syncQueuedSales();
    expect(await shop.listSales()).toMatchObject([{tax, total}]);
  });

  test('of a queued sale is booked as charged after the rate has changed', async () => {
    network.setOnline(false);
    await completeSale();
    expect(screen.getByLabelText(`${label}: $${tax}`)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Total: $${total}`)).toBeOnTheScreen();

    await changePercent(taxRate, '20');
    await syncQueuedSales();

    expect(await shop.listSales()).toMatchObject([{tax, total}]);
  });
});

test('a cart line shows its amount without the added tax', async () => {
  await startTaxedCheckout();

  const amounts = screen.getAllByText(/^\$\d+\.\d\d$/).map(element => element.props.children);

  expect(amounts.slice(0, 4)).toEqual(['$14.00', '$14.00', '$1.24', '$15.24']);
});

test('a rate that changed in the cart is refused once, and then charged', async () => {
  await changePercent(await startTaxedCheckout(), '10');

  await pressButton('Complete Sale · $15.24');
  await screen.findByText('A tax rate has changed. Check the new total.');
  await completeSale();

  expect(screen.getByLabelText('Total: $15.40')).toBeOnTheScreen();
});

test('a one-item sale takes 3 taps with tax and a closed cash drawer', async () => {
  await shop.addTaxRate();
  await shop.owner.callApi(`PATCH /stores/${shop.store.id}`, {usesCashDrawer: true});
  await renderPointOfSale(shop.owner);
  await screen.findByText('The cash drawer is closed');

  await pressButton(/^Add Oolong Tin/);
  await pressButton(/^Check out/);
  await pressButton(/^Complete Sale/);

  expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
});
