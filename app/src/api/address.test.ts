const addressFor = (apiUrl, development) => {
  const before = global.__DEV__;
  global.__DEV__ = development;
  let address;
  jest.isolateModules(() => {
    const constants = require('expo-constants');
    constants.expoConfig = { extra: { apiUrl } };
    address = require('./address').API_ADDRESS;
  });
  global.__DEV__ = before;
  return address;
};

it.each([
  ['https://wallet.test/', false, 'https://wallet.test'],
  ['http://wallet.test', false, ''],
  ['http://wallet.test:4000', true, 'http://wallet.test:4000'],
  [undefined, true, ''],
])('reads the setting %s, in development: %s', (apiUrl, development, expected) => {
  expect(addressFor(apiUrl, development)).toBe(expected);
});
