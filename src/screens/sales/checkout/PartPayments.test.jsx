import {screen} from '@testing-library/react-native';

import {network} from '../../../testing/network';
import {pressButton, pressControl} from '../../../testing/renderApp';
import {
  addPartPayment,
  completeSale,
  createStockedShop,
  renderPointOfSale,
  startCheckout,
  syncQueuedSales,
} from '../../../testing/selling';

let shop;

beforeEach(async () => {
  ({shop} = await createStockedShop());
  await renderPointOfSale(shop.owner);
  await startCheckout(2);
});

test('the change of a split is calculated from what is left to pay', async () => {
  await addPartPayment('Card', '9');
  await pressControl('radio', '$20');

  await completeSale();

  expect(screen.getByLabelText('Change: $1.00')).toBeOnTheScreen();
  expect(await shop.listSales()).toMatchObject([
    {
      payments: [
        {method: 'card', amount: '9.00'},
        {method: 'cash', amount: '19.00', tendered: '20.00'},
      ],
    },
  ]);
});

test('a split with change on its first part is queued offline and booked', async () => {
  network.setOnline(false);
  await addPartPayment('Cash', '7,50', '10');
  await pressControl('radio', 'Card');
  await completeSale();
  expect(screen.getByLabelText('Change: $2.50')).toBeOnTheScreen();

  await syncQueuedSales();

  expect(await shop.listSales()).toMatchObject([
    {
      payments: [
        {method: 'cash', amount: '7.50', tendered: '10.00'},
        {method: 'card', amount: '20.50'},
      ],
    },
  ]);
});

test('a part must be below the amount due and covered by the cash received', async () => {
  await addPartPayment('Cash', '28', '20');

  expect(await screen.findByText('Enter less than the $28.00 due.')).toBeOnTheScreen();
  expect(screen.getByText('That’s less than this part.')).toBeOnTheScreen();
});

test('a cart that shrinks below what was paid is refused', async () => {
  await addPartPayment('Card', '20');
  await pressButton('One less Oolong Tin');

  await pressButton(/^Complete Sale/);

  expect(await screen.findByText('The payments are more than the total')).toBeOnTheScreen();
  expect(screen.getByText('Paid too much')).toBeOnTheScreen();
  expect(await shop.listSales()).toEqual([]);
});

test('a cart that shrinks to what was paid asks for no further payment', async () => {
  await addPartPayment('Card', '14');
  await pressButton('One less Oolong Tin');
  expect(screen.queryByText('Change due')).toBeNull();

  await completeSale();

  expect(await shop.listSales()).toMatchObject([{payments: [{method: 'card', amount: '14.00'}]}]);
});

describe('removing the last unit of a part paid cart', () => {
  beforeEach(async () => {
    await addPartPayment('Card', '5');
    await pressButton('One less Oolong Tin');
    await pressButton('One less Oolong Tin');
    await screen.findByText(/Give back the \$5\.00 already paid/);
  });

  test('keeps the line and the payment when it is canceled', async () => {
    await pressButton('Cancel');

    expect(screen.getByText('Card $5.00')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Complete Sale · $14.00'})).toBeOnTheScreen();
  });

  test('does not credit the payment to the next sale when it is confirmed', async () => {
    await pressButton('Clear cart');
    await pressButton('Add products');

    await startCheckout();
    await completeSale();

    expect(await shop.listSales()).toMatchObject([{payments: [{method: 'cash', amount: '14.00'}]}]);
  });
});

test('the sheet of the last line of a part paid cart does not offer Remove', async () => {
  await addPartPayment('Card', '5');

  await pressButton(/^Change quantity or discount/);

  await screen.findByRole('button', {name: 'Apply'});
  expect(screen.queryByRole('button', {name: 'Remove'})).toBeNull();
});

test('clearing a part paid cart says what to give back', async () => {
  await addPartPayment('Card', '5');

  await pressButton('Clear');

  expect(await screen.findByText(/Give back the \$5\.00 already paid/)).toBeOnTheScreen();
});
