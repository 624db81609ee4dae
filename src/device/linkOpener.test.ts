import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { linkOpener } from './linkOpener';

jest.mock('expo-linking', () => ({ createURL: jest.fn(), openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test('openUrl resolves to true when an app handles the URL', async () => {
  Linking.openURL.mockResolvedValue(true);

  expect(await linkOpener.openUrl('tel:+4930123456')).toBe(true);
});

test('openUrl resolves to false when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));

  expect(await linkOpener.openUrl('tel:+4930123456')).toBe(false);
});

test('openSettings opens the system settings', async () => {
  await linkOpener.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test("createAppUrl uses the app's scheme", () => {
  Linking.createURL.mockImplementation((path) => `keyround://${path}`);

  expect(linkOpener.createAppUrl('sso-callback')).toBe('keyround://sso-callback');
});

test('openAuthSession resolves to the URL that the browser was redirected to', async () => {
  openAuthSessionAsync.mockImplementation(async (_, redirectUrl) => ({
    type: 'success',
    url: `${redirectUrl}?code=1`,
  }));

  expect(await linkOpener.openAuthSession('https://login.example', 'keyround://sso-callback')).toBe(
    'keyround://sso-callback?code=1',
  );
});

test.each(['cancel', 'dismiss'])('openAuthSession resolves to null for the result %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await linkOpener.openAuthSession('https://login.example', 'keyround://sso-callback')).toBeNull();
});
