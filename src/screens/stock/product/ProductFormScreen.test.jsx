import {screen} from '@testing-library/react-native';

import {PermissionDeniedError} from '../../../platform';
import {loseResponse, network, stallRequest} from '../../../testing/network';
import {fillField, pressButton, renderApp} from '../../../testing/renderApp';
import {createStockedShop, scanWithCamera} from '../../../testing/selling';

let shop;
let product;

beforeEach(async () => {
  ({shop, product} = await createStockedShop({sku: 'TIN-1'}));
});

describe('a new product', () => {
  let platform;

  beforeEach(async () => {
    platform = await renderApp({account: shop.owner, path: 'product-form'});
    await fillField('Name', 'Sencha');
    await fillField('Price', '12,50');
  });

  async function saveProduct() {
    await pressButton('Save product');
    await screen.findByText('Product added');
    return (await shop.listProducts()).filter(({name}) => name === 'Sencha');
  }

  async function saveWithLostResponse() {
    const restoreRoute = network.interceptRoute('POST /products', loseResponse);
    await pressButton('Save product');
    await screen.findByText("Can't reach server");
    restoreRoute();
  }

  test('is saved with its opening stock and appears in the list', async () => {
    await fillField('In stock now', '7');

    expect(await saveProduct()).toMatchObject([{price: '12.50', stockLevels: [{qty: 7}]}]);
    expect(await screen.findByText(/ · \$12\.50$/)).toBeOnTheScreen();
  });

  test.each([
    ['Price', '12.505', /at most 2 decimal places/],
    ['In stock now', '-1', 'Enter 0 or more.'],
    ['SKU', 'tin-1', 'Oolong Tin already uses tin-1.'],
  ])('with the %s %j is refused and keeps the input', async (label, text, message) => {
    await fillField(label, text);

    await pressButton('Save product');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(await shop.listProducts()).toHaveLength(1);
  });

  test('is created once, with the later edits, when the first response is lost', async () => {
    await fillField('In stock now', '7');
    await saveWithLostResponse();

    await fillField('Price', '13');

    expect(await saveProduct()).toMatchObject([{price: '13.00', stockLevels: [{qty: 7}]}]);
  });

  test('says so when a lost attempt has already stored another opening stock', async () => {
    await fillField('In stock now', '7');
    await saveWithLostResponse();

    await fillField('In stock now', '70');
    await pressButton('Save product');

    expect(await screen.findByText(/^Product added/)).toHaveTextContent(/with 7 in stock/);
  });

  test('takes its barcode from the camera', async () => {
    await pressButton('Scan the barcode');

    await scanWithCamera('4006381333931');

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('4006381333931');
  });

  test('is saved with an uploaded photo', async () => {
    await pressButton('Choose photo');
    await screen.findByText('Remove photo');

    expect(await saveProduct()).toMatchObject([{photoPath: expect.stringMatching(/^\/files\//)}]);
  });

  test('refuses a file that is not an image', async () => {
    platform.photoPicker.pickPhoto.mockResolvedValue({file: new File(['sku,name'], 'photo.png')});

    await pressButton('Choose photo');

    expect(await screen.findByText(/^That file isn’t a photo/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sencha');
  });

  test('can be saved without a photo when the permission is denied', async () => {
    platform.photoPicker.pickPhoto.mockRejectedValue(new PermissionDeniedError('camera'));

    await pressButton('Take photo');
    await screen.findByText('Allow it in Settings, or choose a photo from the gallery.');

    expect(await saveProduct()).toMatchObject([{photoPath: null}]);
  });

  test('is discarded only after a question', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByText('All 1')).toBeOnTheScreen();
  });

  test('is not abandoned without a question while its request is unanswered', async () => {
    network.interceptRoute('POST /products', stallRequest);
    await pressButton('Save product');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('an existing product', () => {
  beforeEach(async () => {
    await renderApp({account: shop.owner, path: `product-form/${product.id}`});
    await screen.findByText('Edit product');
  });

  test('keeps a change that was made elsewhere while it was being edited', async () => {
    await fillField('Price', '15');
    await shop.updateProduct(product, {cost: '7.00'});

    await pressButton('Save product');
    await screen.findByText('TIN-1 · $15.00');

    expect(await shop.getProduct(product)).toMatchObject({price: '15.00', cost: '7.00'});
  });

  test('can be archived', async () => {
    await pressButton('Archive product');
    await pressButton('Archive');
    await screen.findByText('Restore product');

    expect(await shop.getProduct(product)).toMatchObject({archived: true});
  });
});
