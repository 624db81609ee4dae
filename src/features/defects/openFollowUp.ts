import { router } from 'expo-router';

import type { Defect } from '@/domain/entities/defect';

/** Opens New process for `defects`, which belong to one site. */
export function openFollowUp(defects: readonly Defect[]): void {
  const [firstDefect] = defects;
  if (!firstDefect) return;
  const { propertyId, unitId } = firstDefect;
  router.navigate({
    pathname: '/processes/new',
    params: {
      propertyId,
      ...(unitId !== null && { unitId }),
      defectIds: defects.map(({ id }) => id).join(','),
    },
  });
}
