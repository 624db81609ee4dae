import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getElapsedMinutes, isUnusuallyLong } from '@/domain/time/duration';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatDuration } from '@/i18n/formatDuration';

import { selectOwnEntries } from './timeSelectors';
import { resolveTimerConflicts } from './timeThunks';

/** Keeps one timer running when a sync brings in a timer that the user started on another device. */
export function useTimerConflictResolution(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const entries = useAppSelector(selectOwnEntries);
  const isSyncing = useAppSelector((state) => state.connection.isSyncing);

  useEffect(() => {
    // A later page of the running pull may hold the end of the earlier timer.
    if (isSyncing) return;
    const longEntry = dispatch(resolveTimerConflicts()).find(isUnusuallyLong);
    if (!longEntry) return;
    void confirm({
      icon: 'alarm-outline',
      hue: 'warning',
      title: t('time.longEntry.title', { duration: formatDuration(getElapsedMinutes(longEntry)) }),
      body: t('time.longEntry.otherDevice'),
      confirmLabel: t('time.longEntry.correct'),
      cancelLabel: t('time.longEntry.keep'),
    }).then((isCorrecting) => {
      if (isCorrecting) router.navigate(`/time-entries/${longEntry.id}`);
    });
  }, [entries, isSyncing, dispatch, confirm, t]);
}
