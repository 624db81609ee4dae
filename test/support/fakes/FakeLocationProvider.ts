import type { GpsFix } from '@/domain/forms/gps';
import type { LocationProvider } from '@/services/system';

type LocationAccess = Awaited<ReturnType<LocationProvider['requestAccess']>>;

export class FakeLocationProvider implements LocationProvider {
  access: LocationAccess = 'granted';
  /** With null, `getCurrentFix` never settles. */
  position: Omit<GpsFix, 'fixTime'> | null = { lat: 52.52, lng: 13.405, accuracyM: 10 };
  lastKnownFix: GpsFix | null = null;

  requestAccess = (): Promise<LocationAccess> => Promise.resolve(this.access);

  getCurrentFix = (): Promise<GpsFix> =>
    new Promise((resolve) => {
      if (this.position) resolve({ ...this.position, fixTime: Date.now() });
    });

  getLastKnownFix = (): Promise<GpsFix | null> => Promise.resolve(this.lastKnownFix);
}
