import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionDialog } from '@/components/ActionDialog';
import { DateField, TimeField } from '@/components/DateTimeFields';
import { Column } from '@/components/Layout';
import { toCalendarDate } from '@/domain/calendarDate';
import { getElapsedMinutes } from '@/domain/time/duration';
import { toInstant, toTimeOfDay } from '@/domain/time/entryInput';
import type { StopWarning } from '@/domain/time/timers';
import { useFormatters } from '@/hooks/useFormatters';
import { formatDuration } from '@/i18n/formatDuration';

interface TimerEndDialogProps {
  warning: StopWarning;
  start: number;
  /** Device time at which the user asked to stop. */
  stopTime: number;
  onConfirm: (end: number) => void;
  onCancel: () => void;
}

/** Lets the user confirm the end of a timer, or enter the real one. */
export function TimerEndDialog({
  warning,
  start,
  stopTime,
  onConfirm,
  onCancel,
}: TimerEndDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const proposedEnd = Math.max(start, stopTime);
  const [endDate, setEndDate] = useState(toCalendarDate(proposedEnd));
  const [endTime, setEndTime] = useState(toTimeOfDay(proposedEnd));
  const end = toInstant(endDate, endTime, start);

  function validateEnd(): string | undefined {
    if (end <= start) return t('time.timerEnd.beforeStart');
    // A clock that was set back cannot tell what lies in the future.
    return warning === 'too_long' && end > stopTime ? t('time.timerEnd.inFuture') : undefined;
  }
  const error = validateEnd();

  return (
    <ActionDialog
      icon="alarm-outline"
      hue="warning"
      title={
        warning === 'too_long'
          ? t('time.longEntry.title', {
              duration: formatDuration(getElapsedMinutes({ start, end: stopTime })),
            })
          : t('time.timerEnd.clockSetBack')
      }
      body={t(`time.timerEnd.body.${warning}`, { start: formatDateTime(start) })}
      confirmLabel={t('common.save')}
      onConfirm={() => {
        if (!error) onConfirm(end);
      }}
      onCancel={onCancel}
    >
      <Column gap="md">
        <DateField label={t('time.timerEnd.date')} value={endDate} onChange={setEndDate} />
        <TimeField
          label={t('time.timerEnd.time')}
          hint={t('time.timerEnd.result', { duration: formatDuration(getElapsedMinutes({ start, end })) })}
          error={error}
          value={endTime}
          onChange={setEndTime}
        />
      </Column>
    </ActionDialog>
  );
}
