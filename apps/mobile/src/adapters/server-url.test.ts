import { resolveServerUrl } from './server-url';

const DEVELOPMENT_BUILD = { bundleUrl: 'http://192.168.1.20:8081/index.bundle?dev=true', isDevelopmentBuild: true };
const RELEASE_BUILD = { bundleUrl: 'assets://index.android.bundle', isDevelopmentBuild: false };

test('uses port 3000 of the Metro host in a development build', () => {
  expect(resolveServerUrl(DEVELOPMENT_BUILD)).toBe('http://192.168.1.20:3000');
});

test('prefers the configured address in a development build', () => {
  expect(resolveServerUrl({ ...DEVELOPMENT_BUILD, configuredUrl: 'http://localhost:4000' })).toBe(
    'http://localhost:4000',
  );
});

test('names the variable when a development build was not loaded from Metro', () => {
  const settings = { ...DEVELOPMENT_BUILD, bundleUrl: 'file:///main.jsbundle' };

  expect(() => resolveServerUrl(settings)).toThrow('EXPO_PUBLIC_SERVER_URL is not set');
});

test('removes a trailing slash', () => {
  expect(resolveServerUrl({ ...RELEASE_BUILD, configuredUrl: 'https://example.com/' })).toBe('https://example.com');
});

test.each([undefined, '', 'http://example.com'])('rejects the address %p in a release build', (configuredUrl) => {
  expect(() => resolveServerUrl({ ...RELEASE_BUILD, configuredUrl })).toThrow('must start with https://');
});
