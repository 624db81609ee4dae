import { useTranslation } from 'react-i18next';

import type { Unit } from '@/domain/entities/property';
import { joinLabels } from '@/domain/joinLabels';
import { useFormatters } from '@/hooks/useFormatters';

interface UnitFormatters {
  formatFloor: (floor: number) => string;
  formatArea: (areaM2: number) => string;
  /** Omits what is unknown. */
  formatFloorAndArea: (unit: Pick<Unit, 'floor' | 'areaM2'>) => string;
}

export function useUnitFormatters(): UnitFormatters {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();

  function formatFloor(floor: number): string {
    if (floor === 0) return t('properties.floors.ground');
    return floor > 0
      ? t('properties.floors.upper', { floor })
      : t('properties.floors.basement', { count: -floor });
  }

  function formatArea(areaM2: number): string {
    return `${formatDecimal(areaM2)}\u00a0m²`;
  }

  return {
    formatFloor,
    formatArea,
    formatFloorAndArea: ({ floor, areaM2 }) =>
      joinLabels(floor !== null && formatFloor(floor), areaM2 !== null && formatArea(areaM2)),
  };
}
