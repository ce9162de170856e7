import {readdirSync, readFileSync} from 'node:fs';

import {createHttpClient} from './httpClient';
import openApi from '../../../server/openapi.json';
import {network} from '../../testing/network';

const API_FUNCTION_EXPORT =
  /^export (?:async function|function|const) (\w+)(?: = (?:async )?)?\(?\s*http\b/gm;
const PATH_PARAMETER = 'PARAMETER';
// Whichever variable a function reads, it receives `PATH_PARAMETER`.
const ANY_VARIABLES = new Proxy({}, {get: () => PATH_PARAMETER});

const serverRoutes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.keys(operations).map(method => `${method} ${path.replace(/{\w+}/g, PATH_PARAMETER)}`),
);

/** The source text decides, because Babel renames the parameters of async functions. */
function listApiFunctions(fileName) {
  const source = readFileSync(`${__dirname}/${fileName}`, 'utf8');
  return [...source.matchAll(API_FUNCTION_EXPORT)].map(([, name]) => [name, require(`./${fileName}`)[name]]);
}

const apiFunctions = readdirSync(__dirname)
  .filter(fileName => /^\w+\.js$/.test(fileName))
  .flatMap(listApiFunctions);

test('the API functions are discovered', () => {
  expect(apiFunctions.map(([name]) => name)).toEqual(
    expect.arrayContaining(['createSale', 'getAccount', 'updateTaxRate']),
  );
});

test.each([...new Set(serverRoutes.map(route => route.split(' ')[0]))])(
  'the HTTP client sends the method %s',
  async method => {
    network.interceptRoute(`${method.toUpperCase()} /example`, () => Response.json({method}));
    const http = createHttpClient({baseUrl: process.env.TEST_API_URL, onReachabilityChange: () => {}});

    expect(await http.anonymous[method]('/example')).toEqual({method});
  },
);

test.each(apiFunctions)('%s calls a route of the OpenAPI file', async (_name, callApi) => {
  // The request never settles, so no code that reads a response runs.
  const route = await new Promise(resolve => {
    const createMethod = method => path => new Promise(() => resolve(`${method} ${path}`));
    callApi(new Proxy({}, {get: (_target, method) => createMethod(method)}), ANY_VARIABLES);
  });

  expect(serverRoutes).toContain(route);
});
