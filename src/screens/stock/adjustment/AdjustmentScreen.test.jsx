import {screen} from '@testing-library/react-native';

import {loseResponse, network} from '../../../testing/network';
import {pickOption} from '../../../testing/pickers';
import {fillField, pressButton, pressControl, renderApp, restartApp} from '../../../testing/renderApp';
import {createStockedShop, scanWithKeyboard} from '../../../testing/selling';

let shop;
let product;
let platform;

beforeEach(async () => {
  ({shop, product} = await createStockedShop({sku: 'TIN-1', cost: '4.00'}));
});

/** Open an adjustment of "Oolong Tin", and enter `qtyText` on its line. */
async function startAdjustment(kind, qtyText) {
  platform = await renderApp({account: shop.owner, path: `stock/${kind}?productId=${product.id}`});
  await fillField(/^(Quantity|Counted), Oolong Tin$/, qtyText);
}

async function submitDelivery() {
  await pressButton('Add to stock');
  await screen.findByText('Stock received');
}

describe('receiving', () => {
  test('updates the level and the average cost', async () => {
    await startAdjustment('receive', '10');
    await fillField('Cost each, Oolong Tin', '6');

    await submitDelivery();

    expect(await shop.getProduct(product)).toMatchObject({cost: '5.00', stockLevels: [{qty: 20}]});
    expect(await screen.findByLabelText('Value at cost: $100.00')).toBeOnTheScreen();
  });

  test('shows the total of its lines', async () => {
    await startAdjustment('receive', '12');

    await fillField('Cost each, Oolong Tin', '4,25');

    expect(screen.getByText('12 units · $51.00')).toBeOnTheScreen();
  });

  test('takes many lines, and a scan adds one unit to its own line', async () => {
    const whisk = await shop.createProduct({name: 'Whisk', sku: 'WHISK', stockQty: 0});
    await startAdjustment('receive', '5');

    ['WHISK', 'TIN-1', 'WHISK'].forEach(code => scanWithKeyboard(code));
    await submitDelivery();

    expect(await shop.getStockQty(product)).toBe(16);
    expect(await shop.getStockQty(whisk)).toBe(2);
  });

  test('leaves out a line that was removed', async () => {
    const whisk = await shop.createProduct({name: 'Whisk', stockQty: 0});
    await startAdjustment('receive', '5');
    await pressButton('Choose products');
    await pressControl('checkbox', 'Whisk');
    await pressButton('Done');
    await fillField('Quantity, Whisk', '3');

    await pressButton('Remove Whisk');
    await submitDelivery();

    expect(await shop.getStockQty(product)).toBe(15);
    expect(await shop.getStockQty(whisk)).toBe(0);
  });

  test('refuses a quantity of 0', async () => {
    await startAdjustment('receive', '0');

    await pressButton('Add to stock');

    expect(await screen.findByText('Enter 1 or more.')).toBeOnTheScreen();
  });
});

describe('after a lost response', () => {
  beforeEach(async () => {
    await startAdjustment('receive', '5');
    const restoreRoute = network.interceptRoute('POST /stock-moves', loseResponse);
    await pressButton('Add to stock');
    await screen.findByText("Can't reach server");
    restoreRoute();
  });

  test('a repeat moves the stock once', async () => {
    await submitDelivery();

    expect(await shop.getStockQty(product)).toBe(15);
  });

  test('the same delivery after a restart moves the stock once', async () => {
    await restartApp(platform, {path: `stock/receive?productId=${product.id}`});
    await fillField('Quantity, Oolong Tin', '5');

    await submitDelivery();

    expect(await shop.getStockQty(product)).toBe(15);
  });

  test.each([
    ['Quantity, Oolong Tin', '6'],
    ['Reason', 'Found in the back'],
  ])('a repeat with another "%s" says that the first try was saved', async (label, text) => {
    await fillField(label, text);

    await pressButton('Add to stock');
    await screen.findByText('Your first try was saved');
    await pressButton('OK');

    expect(await screen.findByLabelText('Units: 15')).toBeOnTheScreen();
  });
});

describe('a count', () => {
  test('shows its differences before it is saved', async () => {
    await startAdjustment('count', '8');

    await pressButton('Review count');

    expect(await screen.findByText('Expected 10 · counted 8')).toBeOnTheScreen();
    expect(screen.getByText(/^That’s a loss of \$8\.00 at cost/)).toBeOnTheScreen();
    expect(await shop.getStockQty(product)).toBe(10);
  });

  test('tells the server how long ago its line was entered', async () => {
    const bodies = network.recordBodies('POST /stock-moves');
    await startAdjustment('count', '8');
    const enteredAtMs = Date.now();

    await pressButton('Review count');
    await pressButton('Save count');
    await screen.findByText('Count saved');

    const [{lines, sentAt}] = bodies;
    expect(Date.parse(lines[0].countedAt)).toBeLessThanOrEqual(enteredAtMs);
    expect(Date.parse(sentAt)).toBeGreaterThan(enteredAtMs);
  });

  test('has no line for an untracked product, from a link or a scan', async () => {
    await shop.updateProduct(product, {trackStock: false});
    await renderApp({account: shop.owner, path: `stock/count?productId=${product.id}`});

    scanWithKeyboard('TIN-1', await screen.findByLabelText('Search products'));

    expect(screen.getByText('Stock isn’t tracked for Oolong Tin')).toBeOnTheScreen();
    expect(screen.getByLabelText('Review count')).toBeDisabled();
  });
});

describe('damage', () => {
  test('lowers the level', async () => {
    await startAdjustment('damage', '3');

    await pressButton('Take out of stock');

    expect(await screen.findByLabelText('Units: 7')).toBeOnTheScreen();
  });

  test('above the level is refused at its line', async () => {
    await startAdjustment('damage', '11');

    await pressButton('Take out of stock');

    expect(await screen.findByText('Only 10 left')).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity, Oolong Tin')).toHaveDisplayValue('11');
  });
});

describe('a transfer', () => {
  let harborStore;

  beforeEach(async () => {
    harborStore = await shop.addStore('Harbor');
  });

  test('moves units to the only other warehouse', async () => {
    await startAdjustment('transfer', '4');

    await pressButton('Transfer');
    await screen.findByText('Stock transferred');

    expect(await shop.getStockQty(product)).toBe(6);
    expect(await shop.getStockQty(product, harborStore)).toBe(4);
  });

  test('is reversed by choosing its destination as the source', async () => {
    await startAdjustment('transfer', '4');

    await pickOption('From', 'Harbor');

    expect(screen.getByLabelText('To: Main warehouse')).toBeOnTheScreen();
  });

  test('needs a choice among several destinations', async () => {
    await shop.addStore('Airport');
    await startAdjustment('transfer', '4');

    await pressButton('Transfer');

    expect(await screen.findByText('Choose where it goes.')).toBeOnTheScreen();
  });
});
