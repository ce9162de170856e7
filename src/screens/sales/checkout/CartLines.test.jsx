import {fireEvent, screen} from '@testing-library/react-native';

import {pressButton, pressControl} from '../../../testing/renderApp';
import {createStockedShop, renderPointOfSale, scanWithKeyboard} from '../../../testing/selling';

const SKUS = ['A', 'B', 'C', 'D', 'E'];

let shop;

beforeAll(async () => {
  ({shop} = await createStockedShop());
  await Promise.all(SKUS.map(sku => shop.createProduct({name: `Tea ${sku}`, sku, price: '10.00'})));
});

beforeEach(async () => {
  await renderPointOfSale(shop.owner);
  SKUS.forEach(sku => scanWithKeyboard(sku));
  await pressButton(/^Check out/);
});

function countLines() {
  return screen.getAllByLabelText(/^Change quantity or discount/).length;
}

test('a long cart shows its first three lines on the phone', () => {
  expect(countLines()).toBe(3);
});

test('the other lines can be shown', async () => {
  await pressButton(/^Show 2 more products/);

  expect(countLines()).toBe(5);
});

test('a percentage can be taken off the whole cart', async () => {
  await pressButton('Change quantity or discount of Tea A');
  await pressControl('radio', '10%');
  fireEvent(screen.getByLabelText('Use it for the whole cart'), 'valueChange', true);

  await pressButton('Apply');

  expect(await screen.findByText('Complete Sale · $45.00')).toBeOnTheScreen();
});
