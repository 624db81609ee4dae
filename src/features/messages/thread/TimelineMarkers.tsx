import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import type { ProcessEvent } from '@/domain/processes/events';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useUserName } from '@/hooks/useUserName';
import { createStylesHook } from '@/theme';

import { EVENT_APPEARANCES, useEventText } from '../../processes/eventPresentation';
import { useTimeLabel } from './useTimeLabel';

function LabeledDivider({
  label,
  isHighlighted = false,
}: {
  label: string;
  isHighlighted?: boolean;
}): ReactElement {
  const styles = useStyles();
  const line = <View style={[styles.line, isHighlighted && styles.highlightedLine]} />;
  return (
    <Row gap="md" style={styles.marker}>
      {line}
      <AppText role="heading" variant="caption" color={isHighlighted ? 'primary' : 'secondaryText'}>
        {label}
      </AppText>
      {line}
    </Row>
  );
}

export function DayMarker({ date, today }: { date: string; today: string }): ReactElement {
  return <LabeledDivider label={useDayLabel(date, today)} />;
}

export function UnreadMarker(): ReactElement {
  const { t } = useTranslation();
  return <LabeledDivider label={t('messages.thread.unreadMarker')} isHighlighted />;
}

/** A history event between the messages. */
export function EventMarker({ event, listedAt }: { event: ProcessEvent; listedAt: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, detail } = useEventText(event);
  const actorName = useUserName(event.actorId);
  const timeLabel = useTimeLabel(event.deviceTime, listedAt);
  return (
    <Column accessible gap="xs" style={[styles.marker, styles.event]}>
      <Tag {...EVENT_APPEARANCES[event.type]} label={title} />
      {/* The coordinates of a submission matter in the history, not in a conversation. */}
      {detail && event.type !== 'submit' ? <AppText isCentered>{detail}</AppText> : null}
      <AppText variant="caption" color="secondaryText" isCentered>
        {`${actorName} · ${event.serverTime === null ? t('processes.history.unsent') : timeLabel}`}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  marker: { marginTop: spacing.lg, marginHorizontal: spacing.lg },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
  highlightedLine: { backgroundColor: colors.primary },
  event: { alignItems: 'center', marginBottom: spacing.xs, paddingHorizontal: spacing.lg },
}));
