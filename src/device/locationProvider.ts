import * as Location from 'expo-location';

import type { GpsFix } from '@/domain/forms/gps';
import type { LocationProvider } from '@/services/system';

function toGpsFix({ coords, timestamp }: Location.LocationObject): GpsFix {
  // iOS reports fractional milliseconds.
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    fixTime: Math.round(timestamp),
  };
}

export const locationProvider: LocationProvider = {
  async requestAccess() {
    if (!(await Location.hasServicesEnabledAsync())) return 'services_disabled';
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted ? 'granted' : 'permission_denied';
  },
  async getCurrentFix() {
    return toGpsFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
  },
  async getLastKnownFix() {
    const position = await Location.getLastKnownPositionAsync();
    return position && toGpsFix(position);
  },
};
