import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderProgress } from '@/components/HeaderProgress';

import { useSnapshot } from './FormContext';

/** Overall progress, for the header. `accessory` ends its text line. */
export function FormProgressBar({ accessory }: { accessory?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const cards = useSnapshot(({ progress }) => progress);
  const answeredCount = cards.reduce((sum, card) => sum + card.answeredCount, 0);
  const totalCount = cards.reduce((sum, card) => sum + card.totalCount, 0);
  const label = totalCount > 0 ? t('forms.progress', { answeredCount, totalCount }) : t('forms.noneRequired');
  return <HeaderProgress label={label} value={answeredCount} maxValue={totalCount} accessory={accessory} />;
}
