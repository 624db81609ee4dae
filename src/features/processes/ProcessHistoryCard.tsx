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
import { createStylesHook } from '@/theme';

import { EVENT_APPEARANCES, useEventText } from './eventPresentation';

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
