import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { SectionCard } from '@/components/SectionCard';
import { joinLabels } from '@/domain/joinLabels';
import type { ProcessEvent } from '@/domain/processes/events';
import { useFormatters } from '@/hooks/useFormatters';
import { useUserName } from '@/hooks/useUserName';
import { formatGps } from '@/i18n/formatGps';
import { createStylesHook } from '@/theme';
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

function TimelineEntry({ event, isLast }: { event: ProcessEvent; isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const styles = useStyles();
  const { title, detail } = useEventText(event);
  const actorName = useUserName(event.actorId);
  const facts = [
    actorName,
    formatDateTime(event.deviceTime),
    event.serverTime === null && t('processes.history.unsent'),
  ];
  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <IconTile {...EVENT_APPEARANCES[event.type]} size={32} isRound />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column isFlexible style={!isLast && styles.spacedText}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {joinLabels(...facts)}
        </AppText>
        {detail ? <AppText style={styles.detail}>{detail}</AppText> : null}
      </Column>
    </View>
  );
}

/** Lists the newest event first. */
export function ProcessHistoryCard({ history }: { history: ProcessEvent[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <SectionCard icon="git-commit-outline" title={t('processes.history.title')}>
      <Column>
        {[...history].reverse().map((event) => (
          <TimelineEntry key={event.id} event={event} isLast={event === history[0]} />
        ))}
      </Column>
    </SectionCard>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  spacedText: { paddingBottom: spacing.lg },
  detail: { marginTop: spacing.xs },
}));
