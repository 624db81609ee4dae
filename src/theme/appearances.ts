import type Ionicons from '@expo/vector-icons/Ionicons';

import type { MeterType } from '@/domain/entities/meter';
import type { ProcessKind } from '@/domain/entities/template';
import type { Rating, Severity } from '@/domain/forms/values';
import type { ProcessStatus } from '@/domain/processes/process';

import type { Hue } from './colors';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface Appearance {
  icon: IconName;
  hue: Hue;
}

export const KIND_APPEARANCES: Record<ProcessKind, Appearance> = {
  tenant_change: { icon: 'key-outline', hue: 'primary' },
  refurbishment: { icon: 'hammer-outline', hue: 'warning' },
  inspection: { icon: 'clipboard-outline', hue: 'indigo' },
  acceptance: { icon: 'ribbon-outline', hue: 'purple' },
  safety: { icon: 'shield-checkmark-outline', hue: 'success' },
  winter_service: { icon: 'snow-outline', hue: 'navy' },
  time: { icon: 'stopwatch-outline', hue: 'danger' },
  custom: { icon: 'document-text-outline', hue: 'neutral' },
};

export const STATUS_APPEARANCES: Record<ProcessStatus, Appearance> = {
  draft: { icon: 'create-outline', hue: 'neutral' },
  assigned: { icon: 'person-outline', hue: 'navy' },
  in_progress: { icon: 'play-outline', hue: 'primary' },
  submitted: { icon: 'paper-plane-outline', hue: 'purple' },
  returned: { icon: 'arrow-undo-outline', hue: 'warning' },
  approved: { icon: 'checkmark-circle-outline', hue: 'success' },
  cancelled: { icon: 'close-circle-outline', hue: 'neutral' },
};

export const SEVERITY_APPEARANCES: Record<Severity, Appearance> = {
  danger: { icon: 'warning', hue: 'danger' },
  urgent: { icon: 'alarm-outline', hue: 'warning' },
  routine: { icon: 'construct-outline', hue: 'navy' },
  cosmetic: { icon: 'brush-outline', hue: 'neutral' },
};

export const RATING_APPEARANCES: Record<Rating, Appearance> = {
  ok: { icon: 'checkmark', hue: 'success' },
  defect: { icon: 'alert-circle-outline', hue: 'danger' },
  not_applicable: { icon: 'remove', hue: 'neutral' },
};

export const METER_APPEARANCES: Record<MeterType, Appearance> = {
  electricity: { icon: 'flash-outline', hue: 'warning' },
  gas: { icon: 'flame-outline', hue: 'indigo' },
  cold_water: { icon: 'water-outline', hue: 'primary' },
  hot_water: { icon: 'water', hue: 'danger' },
  heat: { icon: 'thermometer-outline', hue: 'purple' },
  other: { icon: 'speedometer-outline', hue: 'neutral' },
};
