import { Platform } from 'react-native';

import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-community/datetimepicker', () => jest.fn());
jest.mock('expo-constants', () => ({ expoConfig: { version: '3.1.4' } }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-AT' }, { languageTag: 'en-GB' }],
}));

const services = createDeviceServices(() => null);

test('reads the version and the platform of the app', () => {
  expect(services).toMatchObject({ appVersion: '3.1.4', platform: Platform.OS });
});

test('lists the preferred locales as language tags', () => {
  expect(services.getLocales()).toEqual(['de-AT', 'en-GB']);
});

test('storage reads back what it wrote', async () => {
  await services.storage.multiSet([['key', 'value']]);

  expect(await services.storage.multiGet(['key'])).toEqual([['key', 'value']]);
});
