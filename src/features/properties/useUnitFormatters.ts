import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

interface UnitFormatters {
  formatFloor: (floor: number) => string;
  formatArea: (areaM2: number) => string;
}

export function useUnitFormatters(): UnitFormatters {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  return {
    formatFloor(floor) {
      if (floor === 0) return t('properties.floors.ground');
      return floor > 0
        ? t('properties.floors.upper', { floor })
        : t('properties.floors.basement', { count: -floor });
    },
    formatArea: (areaM2) => `${formatDecimal(areaM2)}\u00a0m²`,
  };
}
