import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Vibration} from 'react-native';

import {network} from '../../../testing/network';
import {DESKTOP_WINDOW, fillField, pressButton} from '../../../testing/renderApp';
import {
  completeSale,
  createStockedShop,
  renderPointOfSale,
  scanWithCamera,
  scanWithKeyboard,
} from '../../../testing/selling';
import {hireMember} from '../../../testing/staff';

const BARCODE = '036000291452';

let shop;
let product;

beforeEach(async () => {
  ({shop, product} = await createStockedShop({sku: 'TIN-10', barcode: BARCODE}));
});

test('Enter adds the only product whose name matches', async () => {
  await renderPointOfSale(shop.owner);

  await userEvent.type(screen.getByLabelText('Search products'), 'ool', {submitEditing: true});

  expect(screen.getByLabelText('Check out $14.00, 1 item')).toBeOnTheScreen();
});

describe('a keyboard scanner', () => {
  test.each([
    ['no field', () => undefined],
    ['the search field', () => screen.getByLabelText('Search products')],
  ])('adds ten units with ten scans while %s has focus', async (_description, getInput) => {
    await renderPointOfSale(shop.owner);

    Array(10)
      .fill(BARCODE)
      .forEach(code => scanWithKeyboard(code, getInput()));

    expect(screen.getByLabelText('Check out $140.00, 10 items')).toBeOnTheScreen();
  });

  test('finds a UPC-A barcode by its EAN-13 form', async () => {
    await renderPointOfSale(shop.owner);

    scanWithKeyboard(`0${BARCODE}`);

    expect(screen.getByLabelText('Check out $14.00, 1 item')).toBeOnTheScreen();
  });

  test('warns when the cart holds more than the stock', async () => {
    await shop.createProduct({name: 'Glass Teapot', sku: 'POT', stockQty: 0});
    await renderPointOfSale(shop.owner);

    scanWithKeyboard('POT');

    expect(screen.getByText('1 in the cart, but 0 in stock')).toBeOnTheScreen();
  });

  test('leaves no warning for the next sale', async () => {
    await renderPointOfSale(shop.owner, {window: DESKTOP_WINDOW});
    scanWithKeyboard('60002914');
    await pressButton(/^Add Oolong Tin/);

    await completeSale();

    expect(screen.queryByText(/^No product has the code/)).toBeNull();
  });

  test('does not add an archived product', async () => {
    await shop.createProduct({name: 'Winter Blend', sku: 'WINTER', archived: true});
    await renderPointOfSale(shop.owner);

    scanWithKeyboard('WINTER');

    expect(screen.getByText('Winter Blend is no longer for sale')).toBeOnTheScreen();
  });

  test('does not take an unknown barcode for the product whose barcode contains it', async () => {
    await renderPointOfSale(shop.owner);

    scanWithKeyboard('60002914', screen.getByLabelText('Search products'));

    expect(screen.getByText('No product has the code 60002914')).toBeOnTheScreen();
  });

  test('does not take an unknown SKU for the product whose SKU contains it', async () => {
    await renderPointOfSale(shop.owner);

    scanWithKeyboard('TIN-1', screen.getByLabelText('Search products'));

    expect(screen.queryByLabelText(/^Check out/)).not.toBeOnTheScreen();
  });

  test('sends a cashier to a manager for an unknown code', async () => {
    await renderPointOfSale(await hireMember(shop));

    scanWithKeyboard('4006381333931');

    expect(screen.getByText('Search by name, or ask a manager to add it.')).toBeOnTheScreen();
    expect(screen.queryByText('Create product')).not.toBeOnTheScreen();
  });

  test('offers to create the product of an unknown code', async () => {
    await renderPointOfSale(shop.owner);

    scanWithKeyboard('4006381333931');
    await pressButton('Create product');

    expect(await screen.findByLabelText('Barcode')).toHaveDisplayValue('4006381333931');
  });
});

describe('a scan during the submission of a sale', () => {
  beforeEach(async () => {
    network.setAllowsSockets(false);
    await renderPointOfSale(shop.owner, {window: DESKTOP_WINDOW});
    scanWithKeyboard(BARCODE);
    scanWithKeyboard(BARCODE);
  });

  function submitSaleAndScan() {
    fireEvent.press(screen.getByLabelText('Complete Sale · $28.00'));
    scanWithKeyboard(BARCODE);
  }

  test('starts the next sale', async () => {
    submitSaleAndScan();

    expect(await screen.findByText('Cart · 1 item')).toBeOnTheScreen();
    expect(await shop.listSales()).toMatchObject([{total: '28.00'}]);
  });

  test('leaves a refused cart and its refusal as they are', async () => {
    await shop.createSale(product, {qty: 9});

    submitSaleAndScan();

    expect(await screen.findByText('Only 1 left')).toBeOnTheScreen();
    expect(screen.getByText('Cart · 2 items')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  beforeEach(async () => {
    await renderPointOfSale(shop.owner);
    await pressButton('Scan a barcode');
  });

  test('counts a code that stays in view once, with one vibration', async () => {
    await scanWithCamera(BARCODE);
    await scanWithCamera(BARCODE);

    expect(screen.getByText('1 in the cart')).toBeOnTheScreen();
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  test('has a torch', async () => {
    await pressButton('Turn torch on');

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
  });

  test('says when it has failed', async () => {
    fireEvent(await screen.findByTestId('camera'), 'error', new Error('No camera device'));

    expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen();
  });
});

describe('a denied camera permission', () => {
  let platform;

  beforeEach(async () => {
    platform = await renderPointOfSale(shop.owner);
    platform.cameraScanner.requestPermission.mockResolvedValue(false);
    await pressButton('Scan a barcode');
    await screen.findByText('Shoplark isn’t allowed to use the camera');
  });

  test('links to the system settings', async () => {
    await pressButton('Open Settings');

    expect(platform.openSystemSettings).toHaveBeenCalled();
  });

  test('leaves the search usable', async () => {
    await fillField('Search products', 'ool');
    await pressButton(/^Add Oolong Tin/);

    expect(screen.getByLabelText('Check out $14.00, 1 item')).toBeOnTheScreen();
  });
});
