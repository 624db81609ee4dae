import type { RecordKind } from '@/domain/import/columnMapping';
import type { Appearance } from '@/theme/appearances';

export const RECORD_APPEARANCES: Record<RecordKind, Appearance> = {
  property: { icon: 'business-outline', hue: 'primary' },
  unit: { icon: 'home-outline', hue: 'navy' },
  tenant: { icon: 'people-outline', hue: 'purple' },
};
