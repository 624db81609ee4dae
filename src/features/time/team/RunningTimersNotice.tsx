import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';

export function RunningTimersNotice({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return <Notice icon="stopwatch-outline" hue="warning" body={t('time.team.runningTimers', { count })} />;
}
