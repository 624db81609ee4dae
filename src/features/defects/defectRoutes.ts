import type { Href } from 'expo-router';

import type { Defect } from '@/domain/entities/defect';
import type { Site } from '@/domain/entities/property';

type SiteRecord = Pick<Defect, 'propertyId' | 'unitId'>;

export function getSiteParams({ propertyId, unitId }: SiteRecord): Site {
  return unitId === null ? { propertyId } : { propertyId, unitId };
}

/** Returns the route of New process for `defects`, which belong to `site`. */
export function getFollowUpHref(site: SiteRecord, defects: readonly Defect[]): Href {
  return {
    pathname: '/processes/new',
    params: { ...getSiteParams(site), defectIds: defects.map(({ id }) => id).join(',') },
  };
}
