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

test('the part payments of an emptied cart are not credited to the next sale', async () => {
  await addPartPayment('Card', '5');
  await pressButton('One less Oolong Tin');
  await pressButton('One less Oolong Tin');
  await pressButton('Add products');

  await startCheckout();
  await completeSale();

  expect(await shop.listSales()).toMatchObject([{payments: [{method: 'cash', amount: '14.00'}]}]);
});

test('clearing a part paid cart says what to give back', async () => {
  await addPartPayment('Card', '5');

  await pressButton('Clear');

  expect(await screen.findByText(/Give back the \$5\.00 already paid/)).toBeOnTheScreen();
});
