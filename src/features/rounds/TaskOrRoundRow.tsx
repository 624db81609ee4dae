import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { StatusTag, Tag } from '@/components/Tag';
import { joinLabels } from '@/domain/joinLabels';
import type { Process } from '@/domain/processes/process';
import { getRoundProgress, isSiteDone } from '@/domain/schedules/rounds';
import { useAppSelector } from '@/hooks/useStore';
import { useUserName } from '@/hooks/useUserName';
import { selectTemplateOf } from '@/redux/selectors/processes';
import { selectCurrentUser } from '@/redux/selectors/session';
import { selectProcessSyncState } from '@/redux/selectors/syncStatus';
import { KIND_APPEARANCES } from '@/theme/appearances';

import { SyncTag } from '../shell/SyncTag';
import { DueDateTag, TaskRow } from '../tasks/TaskRow';
import { selectRoundSites } from './roundSelectors';

/** The card of the whole round that `process` represents, or else its own row. */
export function TaskOrRoundRow({ process, today }: { process: Process; today: string }): ReactElement {
  const { t } = useTranslation();
  const roundId = process.round?.roundId;
  const sites = useAppSelector((state) => selectRoundSites(state, roundId));
  const template = useAppSelector((state) => selectTemplateOf(state, process));
  const syncState = useAppSelector((state) => selectProcessSyncState(state, ...sites.map(({ id }) => id)));
  const isOwnTask = useAppSelector(selectCurrentUser).id === process.assigneeId;
  const assigneeName = useUserName(process.assigneeId);
  if (!roundId || !template || sites.length < 2) return <TaskRow process={process} today={today} />;

  const progress = getRoundProgress(sites);
  return (
    <ListRow
      leading={<IconTile {...KIND_APPEARANCES[template.kind]} />}
      title={template.title}
      subtitle={joinLabels(
        t('schedules.siteCount', { count: sites.length }),
        isOwnTask ? t('schedules.round.title') : assigneeName,
      )}
      onPress={() => router.navigate(`/rounds/${roundId}`)}
    >
      <Tag
        icon="trail-sign-outline"
        hue={progress.doneCount === progress.siteCount ? 'success' : 'primary'}
        label={t('schedules.round.progress', progress)}
      />
      {isSiteDone(process) && <StatusTag status={process.status} />}
      {sites.some(({ status }) => status === 'returned') && <StatusTag status="returned" />}
      <DueDateTag process={process} today={today} />
      <SyncTag syncState={syncState} />
    </ListRow>
  );
}
