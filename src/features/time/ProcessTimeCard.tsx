import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import { Tag } from '@/components/Tag';
import { sumDurationMinutes } from '@/domain/time/duration';
import { useAppSelector } from '@/hooks/useStore';
import { formatDuration } from '@/i18n/formatDuration';
import { selectProcess } from '@/redux/selectors/processes';

import { ElapsedTime } from './ElapsedTime';
import { OwnEntryRow } from './TimeEntryRow';
import { selectFinishedEntries } from './timeSelectors';
import { useTimer } from './useTimer';

const MAX_LISTED_ENTRY_COUNT = 3;

/** The current user's timer and latest entries for one process. */
export function ProcessTimeCard({ processId }: { processId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { timer, requestStart, requestStop, endDialog } = useTimer();
  const isOpen = useAppSelector((state) => selectProcess(state, processId)?.closedAt === null);
  const entries = useAppSelector(selectFinishedEntries).filter((entry) => entry.processId === processId);
  const isTimerRunning = timer?.processId === processId;
  const unlistedCount = entries.length - MAX_LISTED_ENTRY_COUNT;
  if (!isOpen && !isTimerRunning && entries.length === 0) return null;

  return (
    <SectionCard
      icon="time-outline"
      title={t('time.process.title')}
      accessory={
        entries.length > 0 && <Tag hue="primary" label={formatDuration(sumDurationMinutes(entries))} />
      }
    >
      {isTimerRunning ? (
        <Row isWrapping>
          <Column isFlexible>
            <ElapsedTime start={timer.start} color="primary" />
            <AppText color="secondaryText">{t('time.timer.running')}</AppText>
          </Column>
          <PillButton isCompact icon="stop" label={t('time.timer.stop')} onPress={requestStop} />
        </Row>
      ) : (
        <Row isWrapping>
          {isOpen && (
            <PillButton
              isFlexible
              isCompact
              variant="tinted"
              icon="play"
              label={t('time.timer.start')}
              onPress={() => requestStart(processId)}
            />
          )}
          <PillButton
            isFlexible
            isCompact
            variant="tinted"
            hue="neutral"
            icon="add"
            label={t('time.entry.add')}
            onPress={() => router.navigate(`/time-entries/new?processId=${processId}`)}
          />
        </Row>
      )}
      {timer && !isTimerRunning && isOpen && (
        <AppText color="secondaryText">{t('time.process.otherTimer')}</AppText>
      )}
      {entries
        .slice(-MAX_LISTED_ENTRY_COUNT)
        .reverse()
        .map((entry) => (
          <Fragment key={entry.id}>
            <Divider />
            <OwnEntryRow entry={entry} isInsideProcess />
          </Fragment>
        ))}
      {unlistedCount > 0 && (
        <AppText color="secondaryText">{t('time.process.unlisted', { count: unlistedCount })}</AppText>
      )}
      {endDialog}
    </SectionCard>
  );
}
