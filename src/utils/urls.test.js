import {assertHttpsUrl} from './urls';

test.each(['https://shop.example', 'HTTPS://shop.example:8443/api'])('accepts %j', apiUrl => {
  expect(() => assertHttpsUrl(apiUrl)).not.toThrow();
});

test.each([
  'http://shop.example',
  'http://shop.example/https://a',
  'shop.example',
  'https://',
  '',
  undefined,
])('refuses %j', apiUrl => {
  expect(() => assertHttpsUrl(apiUrl)).toThrow('apiUrl must start with https://');
});
