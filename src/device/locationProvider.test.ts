import * as Location from 'expo-location';

import { locationProvider } from './locationProvider';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

test.each([
  [true, true, 'granted'],
  [true, false, 'permission_denied'],
  [false, true, 'services_disabled'],
])(
  'with services enabled %j and permission granted %j, access is %s',
  async (areServicesEnabled, granted, expected) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(areServicesEnabled);
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });

    expect(await locationProvider.requestAccess()).toBe(expected);
  },
);

test('a position becomes a fix with an integer time', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 52.5, longitude: 13.4, accuracy: 7 },
    timestamp: 1000.6,
  });

  expect(await locationProvider.getCurrentFix()).toEqual({
    lat: 52.5,
    lng: 13.4,
    accuracyM: 7,
    fixTime: 1001,
  });
});

test('a missing last known position is null', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await locationProvider.getLastKnownFix()).toBeNull();
});
