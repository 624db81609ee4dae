import { redirectSystemPath } from './redirectSystemPath';

test.each(['keyround://sso-callback?code=1&state=2', 'exp://192.168.1.20:8400/--/sso-callback?code=1'])(
  'the callback %s keeps the current screen',
  (path) => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  },
);

test('a callback that starts the app opens the first screen', () => {
  expect(redirectSystemPath({ path: 'keyround://sso-callback?code=1', initial: true })).toBe('/');
});

test('any other link is unchanged', () => {
  expect(redirectSystemPath({ path: 'keyround://users', initial: false })).toBe('keyround://users');
});
