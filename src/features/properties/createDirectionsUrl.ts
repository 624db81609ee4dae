import { formatAddress, type PropertyDetails } from '@/domain/entities/property';
import type { Services } from '@/services';

/** Returns the URL that opens the property in the system maps app: by its coordinates, or else its address. */
export function createDirectionsUrl(property: PropertyDetails, platform: Services['platform']): string {
  const { lat, lng } = property;
  const destination =
    lat !== null && lng !== null ? `${lat},${lng}` : encodeURIComponent(formatAddress(property));
  return platform === 'android' ? `geo:0,0?q=${destination}` : `https://maps.apple.com/?daddr=${destination}`;
}
