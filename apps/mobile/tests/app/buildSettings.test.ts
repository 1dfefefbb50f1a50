jest.mock('expo/metro-config', () => ({ getDefaultConfig: () => ({}) }));

function loadMetroConfig(apiUrl: string) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  jest.isolateModules(() => void jest.requireActual('../../metro.config.js'));
}

test.each(['', 'http://api.example.com', 'api.example.com'])(
  'the production entry is not bundled for the address "%s"',
  (apiUrl) => {
    expect(() => loadMetroConfig(apiUrl)).toThrow('must be an https URL');
  },
);

test('the production entry is bundled for an https address', () => {
  expect(() => loadMetroConfig('https://api.example.com')).not.toThrow();
});
