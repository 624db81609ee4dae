import type { TFunction } from 'i18next';

import { joinLabels } from '@/domain/joinLabels';
import type { LogEntry, LogOutcome, LogQuery, PropertyLog } from '@/domain/overview/propertyLog';
import type { Formatters } from '@/i18n/formatters';
import { STATUS_APPEARANCES, type Appearance } from '@/theme/appearances';

export const OUTCOME_APPEARANCES: Record<LogOutcome, Appearance> = {
  on_time: { icon: 'checkmark', hue: 'success' },
  late: { icon: 'alarm-outline', hue: 'warning' },
  missed: { icon: 'alert-circle-outline', hue: 'danger' },
  cancelled: STATUS_APPEARANCES.cancelled,
  deleted: { icon: 'remove', hue: 'neutral' },
  open: { icon: 'time-outline', hue: 'navy' },
};

export interface LogContext {
  t: TFunction;
  formatters: Formatters;
  log: PropertyLog;
}

export function formatPeriod({ formatDate }: Formatters, { firstDate, lastDate }: LogQuery): string {
  return `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
}

export function getUserName({ t, log }: LogContext, userId: string | null): string {
  if (userId === null) return t('processes.unassigned');
  return log.userNamesById.get(userId) ?? t('common.unknownUser');
}

export function formatDefect(t: TFunction, defect: LogEntry['defects'][number]): string {
  const text = [defect.location, defect.description].filter(Boolean).join(': ');
  return joinLabels(text, 'outcome' in defect && t(`defects.check.outcome.${defect.outcome}`));
}

export function listRemarks({ t, formatters }: LogContext, { amendments }: LogEntry): string[] {
  return amendments.map((event) => {
    const time = formatters.formatDateTime(event.serverTime ?? event.deviceTime);
    const remark = t(`overview.log.remarks.${event.type}`, { time });
    return event.type === 'cancel' && event.comment ? `${remark}: ${event.comment}` : remark;
  });
}
