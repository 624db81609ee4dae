import type { TFunction } from 'i18next';

import type { Option } from '@/components/OptionSheet';
import { FIELD_TYPES, type FieldType } from '@/domain/forms/schema';
import type { Appearance } from '@/theme/appearances';

export const FIELD_TYPE_APPEARANCES: Record<FieldType, Appearance> = {
  text: { icon: 'text-outline', hue: 'primary' },
  number: { icon: 'calculator-outline', hue: 'primary' },
  yes_no: { icon: 'toggle-outline', hue: 'indigo' },
  single_choice: { icon: 'radio-button-on-outline', hue: 'indigo' },
  multi_choice: { icon: 'checkbox-outline', hue: 'indigo' },
  date: { icon: 'calendar-outline', hue: 'primary' },
  meter_reading: { icon: 'speedometer-outline', hue: 'warning' },
  photo: { icon: 'camera-outline', hue: 'purple' },
  signature: { icon: 'create-outline', hue: 'purple' },
  gps_stamp: { icon: 'location-outline', hue: 'purple' },
  checklist: { icon: 'checkmark-done-outline', hue: 'success' },
  defect_list: { icon: 'construct-outline', hue: 'warning' },
};

export function listFieldTypeOptions(t: TFunction): Option[] {
  return FIELD_TYPES.map((type) => ({
    id: type,
    label: t(`templates.types.${type}`),
    detail: t(`templates.typeHints.${type}`),
    tile: FIELD_TYPE_APPEARANCES[type],
  }));
}
