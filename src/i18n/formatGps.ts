import type { TFunction } from 'i18next';

import type { GpsResult } from '@/domain/forms/gps';

/** Coordinates have a decimal point in every language, so that map apps accept them. */
export function formatGps(t: TFunction, result: GpsResult): string {
  if (result.status === 'unavailable') return t('terms.gps.unavailable');
  const qualifiers = [
    ...(result.accuracyM === null ? [] : [`±${Math.round(result.accuracyM)}\u00a0m`]),
    ...(result.isApproximate ? [t('terms.gps.approximate')] : []),
  ];
  return `${result.lat.toFixed(5)}, ${result.lng.toFixed(5)} (${qualifiers.join(', ')})`;
}
