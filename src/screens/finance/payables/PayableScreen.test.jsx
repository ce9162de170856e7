import {screen} from '@testing-library/react-native';

import {createBill, createMiddayShop, listBillPayments, listBills, payBill} from '../../../testing/finance';
import {network} from '../../../testing/network';
import {pickDayOfPreviousMonth} from '../../../testing/pickers';
import {pressWithLostResponse, fillField, pressButton, renderApp} from '../../../testing/renderApp';
import {getRange, stepRange} from '../../../utils/dateRanges';
import {addDays} from '../../../utils/dates';

let shop;
let bill;

beforeAll(async () => {
  shop = await createMiddayShop();
});

beforeEach(async () => {
  bill = await createBill(shop, {billDate: '2024-03-01'});
});

async function renderBill() {
  await renderApp({account: shop.owner, path: `bills/${bill.id}`});
  await screen.findByText('Due date');
}

async function startPartPayment(amount) {
  await renderBill();
  await pressButton('Pay part');
  await fillField('Amount paid', amount);
}

async function savePartPayment() {
  await pressButton('Save payment');
  await screen.findByText('Payment recorded');
}

test('an edit shows at once', async () => {
  await renderBill();

  await pressButton('Edit bill');
  await fillField('Amount', '120');
  await pressButton('Save bill');

  await screen.findByText('Bill saved');
  expect(screen.getByText('Left to pay of $120.00')).toBeOnTheScreen();
});

describe('payments', () => {
  test('a part payment lowers what is left', async () => {
    await startPartPayment('30');

    await savePartPayment();

    expect(screen.getByText('$70.00')).toBeOnTheScreen();
  });

  test('more than what is left is refused', async () => {
    await startPartPayment('100.01');

    await pressButton('Save payment');

    expect(await screen.findByText('Only $100.00 is still owed.')).toBeOnTheScreen();
  });

  test('Mark paid pays the rest', async () => {
    await payBill(shop, bill, '30.00');
    await renderBill();

    await pressButton('Mark paid');
    await pressButton('Save payment');

    await screen.findByText('Bill paid');
    expect(await listBillPayments(shop, bill)).toMatchObject([{amount: '30.00'}, {amount: '70.00'}]);
  });

  test('undoing a payment opens the bill again', async () => {
    await payBill(shop, bill);
    await renderBill();

    await pressButton('Undo the payment of $100.00');
    await pressButton('Undo payment');

    await screen.findByText('Payment undone');
    expect(screen.getByText('Left to pay of $100.00')).toBeOnTheScreen();
  });
});

describe('after the lost response of a payment', () => {
  beforeEach(async () => {
    await startPartPayment('30');
    await pressWithLostResponse('Save payment', `POST /payables/${bill.id}/payments`);
  });

  test.each(['30.00', '90.00'])('a repeat with %s leaves one payment of that amount', async amount => {
    await fillField('Amount paid', amount);

    await savePartPayment();

    expect(await listBillPayments(shop, bill)).toMatchObject([{amount}]);
  });

  test('the same payment in a new form leaves one payment', async () => {
    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('Pay part');
    await fillField('Amount paid', '30');

    await savePartPayment();

    expect(await listBillPayments(shop, bill)).toMatchObject([{amount: '30.00'}]);
  });

  test('a repeat with another date leaves one payment on that date', async () => {
    const lastMonth = stepRange(getRange('month', shop.today), -1);
    await pickDayOfPreviousMonth('Paid on', 15);

    await savePartPayment();

    expect(await listBillPayments(shop, bill)).toMatchObject([{date: addDays(lastMonth.from, 14)}]);
  });
});

describe('deletion', () => {
  test('removes the bill and returns to Finance', async () => {
    await renderBill();

    await pressButton('Delete bill');
    await pressButton('Delete');

    await screen.findByText('Change period');
    expect((await listBills(shop)).map(({id}) => id)).not.toContain(bill.id);
  });

  test('succeeds when repeated after a lost response', async () => {
    network.setAllowsSockets(false);
    await renderBill();
    await pressButton('Delete bill');
    await pressWithLostResponse('Delete', `DELETE /payables/${bill.id}`);

    await pressButton('Delete');

    expect(await screen.findByText('Bill deleted')).toBeOnTheScreen();
  });

  test('on another device is shown as such', async () => {
    await renderBill();

    await shop.owner.callApi(`DELETE /payables/${bill.id}`);

    expect(await screen.findByText('This bill was deleted')).toBeOnTheScreen();
  });
});
