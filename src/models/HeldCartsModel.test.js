import {CartModel} from './CartModel';
import {HeldCartsModel} from './HeldCartsModel';
import {createDeviceStorage} from '../services/deviceStorage';
import {createFakePlatform} from '../testing/fakePlatform';
import {failStorageMethod} from '../testing/storageFaults';

const TEA = {id: 'tea', name: 'Tea', price: '14.00'};
const CAKE = {id: 'cake', name: 'Cake', price: '3.00'};

let platform;
let cart;
let heldCarts;

/** Restore the models from the device's storage, as a restart or another browser tab does. */
async function openModels() {
  const storage = createDeviceStorage(platform);
  const newCart = CartModel.create({}, {storage, storageKey: 'cart:1', currencyDigits: 2});
  const catalogSync = {getCatalog: () => undefined};
  const newHeldCarts = HeldCartsModel.create({}, {storage, keyPrefix: 'held:1:', cart: newCart, catalogSync});
  await Promise.all([newCart.restoreCart(), newHeldCarts.loadEntries()]);
  return {cart: newCart, heldCarts: newHeldCarts};
}

function listProductIds(models = {cart, heldCarts}) {
  return {
    current: models.cart.lines.map(line => line.productId),
    held: models.heldCarts.entries.map(entry => Object.keys(entry.cart.linesByProductId)),
  };
}

async function holdCart() {
  await heldCarts.holdCart('');
  return heldCarts.entries.at(-1).id;
}

/** Let one write succeed, and fail every later write and removal. */
function failAfterNextWrite() {
  const {setMany} = platform.keyValueStorage;
  failStorageMethod(platform, 'removeItem');
  failStorageMethod(platform, 'setMany');
  platform.keyValueStorage.setMany.mockImplementationOnce(setMany);
}

beforeEach(async () => {
  platform = createFakePlatform();
  ({cart, heldCarts} = await openModels());
  cart.addProduct(TEA);
  await cart.saveCart();
});

test('a hold that cannot be stored keeps the cart', async () => {
  failStorageMethod(platform, 'setMany');

  await expect(heldCarts.holdCart('')).rejects.toThrow('setMany failed');

  expect(listProductIds()).toEqual({current: ['tea'], held: []});
  expect(cart.isLocked).toBe(false);
});

test('a resume that cannot be stored leaves the cart held only', async () => {
  const id = await holdCart();
  failStorageMethod(platform, 'setMany');

  await expect(heldCarts.resumeCart(id)).rejects.toThrow('setMany failed');

  expect(listProductIds()).toEqual({current: [], held: [['tea']]});
});

test('a hold that is interrupted after one write leaves one copy', async () => {
  failAfterNextWrite();

  await heldCarts.holdCart('');

  expect(listProductIds(await openModels())).toEqual({current: [], held: [['tea']]});
});

test('a resume that is interrupted after one write leaves one copy of each cart', async () => {
  const id = await holdCart();
  cart.addProduct(CAKE);
  await cart.saveCart();
  failAfterNextWrite();

  await heldCarts.resumeCart(id);

  expect(listProductIds(await openModels())).toEqual({current: ['tea'], held: [['cake']]});
});

test('resuming over a cart in progress holds that cart', async () => {
  cart.addProduct(CAKE);
  const id = await holdCart();
  cart.addProduct(CAKE);

  await heldCarts.resumeCart(id);

  expect(listProductIds()).toEqual({current: ['tea', 'cake'], held: [['cake']]});
});

test('only one of two browser tabs resumes a cart', async () => {
  const id = await holdCart();
  const otherTab = await openModels();

  const results = await Promise.all([heldCarts.resumeCart(id), otherTab.heldCarts.resumeCart(id)]);

  expect(results).toEqual([true, false]);
  expect(listProductIds(otherTab)).toEqual({current: [], held: []});
});

test('a resume does not replace a cart whose sale starts while the entry is read', async () => {
  const id = await holdCart();
  cart.addProduct(CAKE);
  const {getItem} = platform.keyValueStorage;
  jest.spyOn(platform.keyValueStorage, 'getItem').mockImplementationOnce(key => {
    cart.setLocked(true);
    return getItem(key);
  });

  await heldCarts.resumeCart(id);

  expect(listProductIds()).toEqual({current: ['cake'], held: [['tea']]});
  expect(cart.isLocked).toBe(true);
});

test('a resumed cart has a new sale id', async () => {
  const {saleId} = cart;

  await heldCarts.resumeCart(await holdCart());

  expect([saleId, null]).not.toContain(cart.saleId);
});

test('a resumed cart keeps its discounts and part payments', async () => {
  cart.setDiscountRule(TEA.id, {kind: 'amount', value: '2.00'});
  cart.addPartPayment({method: 'card', amount: '5.00', tendered: null});

  await heldCarts.resumeCart(await holdCart());

  expect(cart.amountDue).toBe('7.00');
});
