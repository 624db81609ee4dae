import { useTranslation } from 'react-i18next';

import type { ProcessEvent } from '@/domain/processes/events';
import { useFormatters } from '@/hooks/useFormatters';
import { useUserName } from '@/hooks/useUserName';
import { formatGps } from '@/i18n/formatGps';
import { STATUS_APPEARANCES, type Appearance } from '@/theme/appearances';

export const EVENT_APPEARANCES: Record<ProcessEvent['type'], Appearance> = {
  create: { icon: 'add', hue: 'navy' },
  assign: STATUS_APPEARANCES.assigned,
  reschedule: { icon: 'calendar-outline', hue: 'navy' },
  set_contacts: { icon: 'people-outline', hue: 'navy' },
  start: STATUS_APPEARANCES.in_progress,
  submit: STATUS_APPEARANCES.submitted,
  approve: STATUS_APPEARANCES.approved,
  return: STATUS_APPEARANCES.returned,
  cancel: STATUS_APPEARANCES.cancelled,
  delete: { icon: 'trash-outline', hue: 'danger' },
  send_report: { icon: 'document-attach-outline', hue: 'indigo' },
  send_email: { icon: 'mail-outline', hue: 'indigo' },
};

export function useEventText(event: ProcessEvent): { title: string; detail?: string } {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const name = useUserName('assigneeId' in event ? event.assigneeId : null);
  switch (event.type) {
    case 'create':
      return {
        title: event.assigneeId
          ? t('processes.history.createAssigned', { name })
          : t('processes.history.create'),
      };
    case 'assign':
      return { title: t('processes.history.assign', { name }) };
    case 'reschedule':
      return { title: t('processes.history.reschedule', { date: formatDate(event.dueDate) }) };
    case 'submit':
      return {
        title: t('processes.history.submit'),
        detail: t('processes.history.location', { location: formatGps(t, event.gps) }),
      };
    case 'return':
    case 'cancel':
      return { title: t(`processes.history.${event.type}`), detail: event.comment };
    case 'send_report':
      return { title: t('processes.history.send_report', { names: event.recipientNames.join(', ') }) };
    case 'send_email':
      return {
        title: t('processes.history.send_email', { names: event.recipientNames.join(', ') }),
        detail: event.subject,
      };
    default:
      return { title: t(`processes.history.${event.type}`) };
  }
}
