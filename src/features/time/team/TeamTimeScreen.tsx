import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { InitialsTile } from '@/components/InitialsTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import { StackScreen } from '@/components/StackScreen';
import { Tag } from '@/components/Tag';
import { getMonthStart } from '@/domain/time/periods';
import { useFormatters } from '@/hooks/useFormatters';
import { usePressAction, type PressAction } from '@/hooks/usePressAction';
import { useToday } from '@/hooks/useToday';
import { formatDuration } from '@/i18n/formatDuration';

import { RoleGate } from '../../shell/RoleGate';
import { PeriodStepper } from '../PeriodStepper';
import type { PersonMonth, TeamMonth } from './fetchTeamMonth';
import { MonthWarningsNotice } from './MonthWarningsNotice';
import { PersonMonthSheet } from './PersonMonthSheet';
import { TimesheetExportDialog } from './TimesheetExportDialog';
import { useTeamMonth, type TeamMonthState } from './useTeamMonth';

function PersonRow({ person, onPress }: { person: PersonMonth; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const name = person.name ?? t('common.unknownUser');
  return (
    <ListRow
      leading={<InitialsTile name={name} />}
      title={name}
      subtitle={t('time.team.entryCount', { count: person.entries.length })}
      value={formatDuration(person.totalMinutes)}
      onPress={onPress}
    >
      {person.overlappingIds.size > 0 && (
        <Tag icon="copy-outline" hue="danger" label={t('time.overlap.tag')} />
      )}
    </ListRow>
  );
}

function EmptyMonth({
  status,
  onRetry,
}: {
  status: TeamMonthState['status'];
  onRetry: PressAction;
}): ReactElement {
  const { t } = useTranslation();
  switch (status) {
    case 'loading':
      return <LoadingState />;
    case 'loaded':
      return (
        <EmptyState icon="people-outline" title={t('time.team.emptyTitle')} body={t('time.team.emptyBody')} />
      );
    case 'failed':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('time.team.failedTitle')}
          body={t('time.team.failedBody')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
  }
}

function TeamTime(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const { status, month, reloadMonth } = useTeamMonth(monthStart);
  const refresh = usePressAction(reloadMonth);
  const [openPerson, setOpenPerson] = useState<PersonMonth | null>(null);
  const [exportedMonth, setExportedMonth] = useState<TeamMonth | null>(null);

  // The screen may have been open for hours, so an export fetches the month again.
  async function prepareExport(): Promise<void> {
    setExportedMonth(await reloadMonth());
  }

  return (
    <StackScreen
      title={t('time.team.title')}
      hasOverlap
      footer={
        <PillButton
          isFlexible
          icon="share-outline"
          label={t('time.export.action')}
          isDisabled={!month?.people.length}
          onPress={prepareExport}
        />
      }
    >
      <CardList
        data={month?.people ?? []}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <PersonRow person={item} onPress={() => setOpenPerson(item)} />}
        refreshing={refresh.isRunning}
        onRefresh={refresh.runAction}
        ListHeaderComponent={
          <Column gap="md">
            <SectionCard isRaised>
              <PeriodStepper
                unit="month"
                label={formatMonth(monthStart)}
                totalMinutes={month?.totalMinutes ?? null}
                onStep={(offset) => setMonthStart(getMonthStart(monthStart, offset))}
              />
            </SectionCard>
            {month && <MonthWarningsNotice month={month} />}
          </Column>
        }
        ListEmptyComponent={<EmptyMonth status={status} onRetry={reloadMonth} />}
      />
      {openPerson && <PersonMonthSheet person={openPerson} onClose={() => setOpenPerson(null)} />}
      {exportedMonth && (
        <TimesheetExportDialog month={exportedMonth} onClose={() => setExportedMonth(null)} />
      )}
    </StackScreen>
  );
}

export function TeamTimeScreen(): ReactElement {
  return (
    <RoleGate minimumRole="manager">
      <TeamTime />
    </RoleGate>
  );
}
