import type { DefectCheck } from '@/domain/forms/values';
import { RATING_APPEARANCES, type Appearance } from '@/theme/appearances';

export const OUTCOME_APPEARANCES: Record<DefectCheck['outcome'], Appearance> = {
  still_there: RATING_APPEARANCES.defect,
  fixed: RATING_APPEARANCES.ok,
};
