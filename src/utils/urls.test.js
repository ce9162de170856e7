import {parseApiUrl} from './urls';

test.each([
  ['https://shop.example', 'https://shop.example'],
  ['https://shop.example/', 'https://shop.example'],
  ['HTTPS://shop.example:8443/api', 'https://shop.example:8443/api'],
])('reads %j as %j', (apiUrl, expectedUrl) => {
  expect(parseApiUrl(apiUrl)).toBe(expectedUrl);
});

test.each([
  'http://shop.example',
  'http://shop.example/https://a',
  'shop.example',
  'https://',
  '',
  undefined,
])('refuses %j', apiUrl => {
  expect(() => parseApiUrl(apiUrl)).toThrow('apiUrl must start with https://');
});
