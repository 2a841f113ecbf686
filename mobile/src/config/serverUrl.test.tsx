jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

/** What the production entry registers, in an app built with this address. */
const rootBuiltWith = (address) => {
  jest.resetModules();
  process.env.EXPO_PUBLIC_API_URL = address;
  jest.requireActual('../../index');
  return jest.requireMock('expo').registerRootComponent.mock.lastCall[0];
};

test('the app talks to the HTTPS server that it was built for', () => {
  const { api } = rootBuiltWith('https://yard.example/')().props;
  expect(api.healthUrl).toBe('https://yard.example/health');
});

test.each(['http://yard.example', 'yard.example', ''])(
  'built with "%s", it only says so',
  (address) => {
    expect(rootBuiltWith(address).name).toBe('NoSecureServerScreen');
  },
);
