import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeEntry } from '@/domain/entities/timeEntry';
import { getDurationMinutes } from '@/domain/time/duration';
import { finishTimer, getStopWarning, type StopWarning } from '@/domain/time/timers';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { formatDuration } from '@/i18n/formatDuration';
import type { AppThunk } from '@/redux/store';
import { useServices } from '@/services/ServicesContext';

import { TimerEndDialog } from './TimerEndDialog';
import { selectRunningTimer } from './timeSelectors';
import { startTimer, stopTimer } from './timeThunks';

/** Creates a thunk that, among its effects, ends the running timer at `end`, by default now. */
type TimerChange = (end?: number) => AppThunk;

interface UnconfirmedChange {
  change: TimerChange;
  timerId: string;
  warning: StopWarning;
  stopTime: number;
}

export interface TimerControls {
  timer: TimeEntry | undefined;
  requestStart: (processId: string | null) => void;
  requestStop: () => void;
  /** The caller renders it. It asks for the end of a timer whose duration is implausible. */
  endDialog: ReactNode;
}

export function useTimer(): TimerControls {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();
  const timer = useAppSelector(selectRunningTimer);
  const [unconfirmed, setUnconfirmed] = useState<UnconfirmedChange | null>(null);

  function applyChange(change: TimerChange, end?: number): void {
    setUnconfirmed(null);
    dispatch(change(end));
    haptics.play('selection');
    if (!timer) return;
    const duration = formatDuration(getDurationMinutes(finishTimer(timer, end ?? clock.getTime())));
    showSuccess(t('time.timer.stopped', { duration }), {
      label: t('common.edit'),
      onPress: () => router.navigate(`/time-entries/${timer.id}`),
    });
  }

  function requestChange(change: TimerChange): void {
    const stopTime = clock.getTime();
    const warning = timer && getStopWarning(timer, stopTime);
    if (warning) setUnconfirmed({ change, timerId: timer.id, warning, stopTime });
    else applyChange(change);
  }

  return {
    timer,
    requestStart: (processId) => requestChange((end) => startTimer(processId, end)),
    requestStop: () => requestChange(stopTimer),
    endDialog: timer && unconfirmed?.timerId === timer.id && (
      <TimerEndDialog
        warning={unconfirmed.warning}
        start={timer.start}
        stopTime={unconfirmed.stopTime}
        onConfirm={(end) => applyChange(unconfirmed.change, end)}
        onCancel={() => setUnconfirmed(null)}
      />
    ),
  };
}
