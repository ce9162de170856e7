import {fireEvent, screen} from '@testing-library/react-native';

import {listBills} from '../../../testing/finance';
import {pressWithLostResponse, fillField, pressButton, renderApp} from '../../../testing/renderApp';
import {createStockedShop} from '../../../testing/selling';
import {hireMember} from '../../../testing/staff';

const SWITCH_LABEL = 'Add the supplier’s bill';

let shop;
let product;

beforeEach(async () => {
  ({shop, product} = await createStockedShop());
});

function setHasBill(hasBill) {
  fireEvent(screen.getByLabelText(SWITCH_LABEL), 'valueChange', hasBill);
}

async function startDelivery(account) {
  await renderApp({account, path: `stock/receive?productId=${product.id}`});
  await fillField('Quantity, Oolong Tin', '5');
}

async function startBilledDelivery(supplier = 'Leaf Traders') {
  await startDelivery(shop.owner);
  setHasBill(true);
  await fillField('Supplier', supplier);
}

async function submitDelivery() {
  await pressButton('Add to stock');
  await screen.findByText('Stock received');
}

test('a delivery’s bill is for the cost of its lines by default', async () => {
  await startBilledDelivery();

  await submitDelivery();

  expect(await listBills(shop)).toMatchObject([{supplier: 'Leaf Traders', amount: '30.00', kind: 'stock'}]);
});

test('an incomplete bill that is switched off does not block the delivery', async () => {
  await startBilledDelivery('');
  await pressButton('Add to stock');
  await screen.findByText('Enter the supplier.');

  setHasBill(false);
  await submitDelivery();

  expect(await listBills(shop)).toEqual([]);
});

test('a manager is not offered a bill', async () => {
  await startDelivery(await hireMember(shop, {role: 'manager'}));

  expect(screen.queryByLabelText(SWITCH_LABEL)).not.toBeOnTheScreen();
});

test('a bill that is added after a lost response is saved', async () => {
  await startDelivery(shop.owner);
  await pressWithLostResponse('Add to stock', 'POST /stock-moves');

  setHasBill(true);
  await fillField('Supplier', 'Leaf Traders');
  await submitDelivery();

  expect(await listBills(shop)).toMatchObject([{amount: '30.00', kind: 'stock'}]);
});

describe('after a lost response', () => {
  beforeEach(async () => {
    await startBilledDelivery();
    await pressWithLostResponse('Add to stock', 'POST /stock-moves');
  });

  test('an edited amount changes the one bill', async () => {
    await fillField('Bill amount', '34.50');

    await submitDelivery();

    expect(await listBills(shop)).toMatchObject([{amount: '34.50'}]);
  });

  test('a bill that is switched off is removed', async () => {
    setHasBill(false);

    await submitDelivery();

    expect(await listBills(shop)).toEqual([]);
  });
});
