import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import type { Schedule } from '@/domain/entities/schedule';
import { canStartRound } from '@/domain/schedules/rounds';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectSchedules } from '@/redux/selectors/rows';
import { selectCurrentUser } from '@/redux/selectors/session';
import { KIND_APPEARANCES } from '@/theme/appearances';

import { useLatestTemplate } from '../schedules/useLatestTemplate';
import { selectHasOpenRound } from './roundSelectors';
import { startRound } from './roundThunks';

function RoundStarter({ schedule }: { schedule: Schedule }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const today = useToday();
  const template = useLatestTemplate(schedule.templateId);
  const hasOpenRound = useAppSelector((state) => selectHasOpenRound(state, schedule.id, today));
  if (!template) return null;
  const { title, kind, version } = template;
  const sites = t('schedules.siteCount', { count: schedule.propertyIds.length });

  async function confirmStart(): Promise<void> {
    const isConfirmed = await confirm({
      icon: KIND_APPEARANCES[kind].icon,
      hue: hasOpenRound ? 'warning' : 'primary',
      title: t(hasOpenRound ? 'schedules.round.startAnotherTitle' : 'schedules.round.startTitle'),
      body: hasOpenRound
        ? t('schedules.round.startAnotherBody')
        : t('schedules.round.startBody', { title, sites }),
      confirmLabel: t('schedules.round.start'),
    });
    if (isConfirmed) router.navigate(`/rounds/${dispatch(startRound(schedule, version))}`);
  }

  return (
    <ListRow
      leading={<IconTile {...KIND_APPEARANCES[kind]} />}
      title={title}
      subtitle={sites}
      trailing={
        <PillButton
          isCompact
          variant="tinted"
          icon="play"
          label={t('schedules.round.start')}
          accessibilityLabel={t('schedules.round.startNamed', { title })}
          onPress={confirmStart}
        />
      }
    />
  );
}

/** One card for each on-demand schedule of the current user. */
export function RoundStarters(): ReactElement[] {
  const userId = useAppSelector(selectCurrentUser).id;
  const schedules = useAppSelector(selectSchedules).filter((schedule) => canStartRound(schedule, userId));
  return schedules.map((schedule) => <RoundStarter key={schedule.id} schedule={schedule} />);
}
