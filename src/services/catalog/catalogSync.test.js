import {startCatalogSync} from './catalogSync';
import {buildProduct, buildTestCatalog} from '../../testing/catalog';
import {createQueryClient} from '../queryClient';

const STORED_CATALOG = buildTestCatalog([buildProduct(1)]);

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.clearAllTimers());

/** Return two pages, with the products 2 and 3. */
function buildPages({isDelta}) {
  return [
    {items: [buildProduct(2)], nextCursor: 'cursor-1', isDelta, syncToken: 'token-2'},
    {items: [buildProduct(3)], nextCursor: null, isDelta, syncToken: 'token-3'},
  ];
}

/** Synchronize `storedCatalog` with a server that answers with `pages`, and fails after them. */
async function syncCatalog(storedCatalog, pages, prepareForChanges = () => {}) {
  const http = {get: jest.fn(async () => pages.shift() ?? Promise.reject(new Error('unreachable')))};
  const persistence = {readCatalog: async () => storedCatalog, writeCatalog: () => {}};
  const {getCatalog} = await startCatalogSync({
    http,
    queryClient: createQueryClient(),
    persistence,
    prepareForChanges,
  });
  await jest.advanceTimersByTimeAsync(0);
  return {
    catalog: getCatalog(),
    names: getCatalog().products.map(product => product.name),
    requests: http.get.mock.calls.map(([, params]) => params),
  };
}

test('the first load follows the cursor through every page', async () => {
  const {names, requests} = await syncCatalog(null, buildPages({isDelta: false}));

  expect(requests.map(params => params.cursor)).toEqual([undefined, 'cursor-1']);
  expect(names).toEqual(['Tea 2', 'Tea 3']);
});

test('the token of the first page is kept, so that changes made during paging are fetched next time', async () => {
  const {catalog} = await syncCatalog(null, buildPages({isDelta: false}));

  expect(catalog.syncToken).toBe('token-2');
});

test('a delta is merged into the stored catalog', async () => {
  const {names, requests} = await syncCatalog(STORED_CATALOG, buildPages({isDelta: true}));

  expect(requests.map(params => params.syncToken)).toEqual(['token-1', 'token-1']);
  expect(names).toEqual(['Tea 1', 'Tea 2', 'Tea 3']);
});

test('an obsolete token leads to a full load that replaces the stored catalog', async () => {
  const {names, requests} = await syncCatalog(STORED_CATALOG, buildPages({isDelta: false}));

  expect(requests.map(params => params.syncToken)).toEqual(['token-1', undefined]);
  expect(names).toEqual(['Tea 2', 'Tea 3']);
});

test('a failure between two pages leaves the stored catalog as it is', async () => {
  const {catalog} = await syncCatalog(STORED_CATALOG, buildPages({isDelta: true}).slice(0, 1));

  expect(catalog).toBe(STORED_CATALOG);
});

test('changes are not merged until `prepareForChanges` has resolved', async () => {
  const {catalog} = await syncCatalog(
    STORED_CATALOG,
    buildPages({isDelta: true}),
    () => new Promise(() => {}),
  );

  expect(catalog).toBe(STORED_CATALOG);
});
