import {randomUUID} from 'node:crypto';

import {screen} from '@testing-library/react-native';
import {runInAction} from 'mobx';

import openApi from '../../../../server/openapi.json';
import {CartModel, MAX_CART_LINES} from '../../../models/CartModel';
import {pressButton} from '../../../testing/renderApp';
import {createStockedShop, renderPointOfSale, scanWithKeyboard} from '../../../testing/selling';

test('the limit is the server’s', () => {
  expect(MAX_CART_LINES).toBe(openApi.components.schemas.CreateSaleRequest.properties.lines.maxItems);
});

describe('a cart of 500 lines', () => {
  const LIMIT_MESSAGE = /^A sale holds up to 500 different products/;

  beforeEach(async () => {
    const {shop, product} = await createStockedShop();
    await shop.createProduct({name: 'Glass Teapot', sku: 'GF-003'});
    const createCart = jest.spyOn(CartModel, 'create');
    await renderPointOfSale(shop.owner);
    const cart = createCart.mock.results.at(-1).value;
    const otherProducts = Array.from({length: MAX_CART_LINES - 1}, () => ({...product, id: randomUUID()}));
    runInAction(() => [product, ...otherProducts].forEach(cart.addProduct));
  });

  test('refuses a tapped product', async () => {
    await pressButton(/^Add Glass Teapot/);

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Check out .* 500 items/)).toBeOnTheScreen();
  });

  test('refuses a scanned product', async () => {
    scanWithKeyboard('GF-003');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  test('accepts another unit of one of its products', async () => {
    await pressButton(/^Add Oolong Tin/);

    expect(await screen.findByLabelText(/^Check out .* 501 items/)).toBeOnTheScreen();
  });
});
