import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { StatusTag, Tag } from '@/components/Tag';
import { joinLabels } from '@/domain/joinLabels';
import type { Process } from '@/domain/processes/process';
import { getTaskGroup } from '@/domain/processes/taskGroups';
import { useDayLabel } from '@/hooks/useDayLabel';
import { useAppSelector } from '@/hooks/useStore';
import { useUserName } from '@/hooks/useUserName';
import { selectSiteLabel, selectTemplateOf } from '@/redux/selectors/processes';
import { selectRow } from '@/redux/selectors/rows';
import { selectCurrentUser } from '@/redux/selectors/session';
import { selectProcessSyncState } from '@/redux/selectors/syncStatus';
import { KIND_APPEARANCES } from '@/theme/appearances';

import { SyncTag } from '../shell/SyncTag';

interface TaskRowProps {
  process: Process;
  today: string;
  variant?: 'card' | 'plain';
  /** In a list of one property, the title is that of the form instead of the address. */
  isPropertyImplied?: boolean;
}

export function DueDateTag({ process, today }: TaskRowProps): ReactElement {
  const label = useDayLabel(process.dueDate, today);
  if (getTaskGroup(process, today) === 'overdue')
    return <Tag icon="alarm-outline" hue="danger" label={label} />;
  return <Tag icon="calendar-outline" label={label} />;
}

export function TaskRow({ process, today, variant, isPropertyImplied = false }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const template = useAppSelector((state) => selectTemplateOf(state, process));
  const siteLabel = useAppSelector((state) => selectSiteLabel(state, process));
  const syncState = useAppSelector((state) => selectProcessSyncState(state, process.id));
  const isOwnTask = useAppSelector(selectCurrentUser).id === process.assigneeId;
  const assigneeName = useUserName(process.assigneeId);
  const unit = useAppSelector((state) => selectRow(state, 'units', process.unitId, process.propertyId));
  const [title = '', detail] = isPropertyImplied
    ? [template?.title, unit?.label]
    : [siteLabel, template?.title];
  return (
    <ListRow
      variant={variant}
      leading={<IconTile {...KIND_APPEARANCES[template?.kind ?? 'custom']} />}
      title={title}
      subtitle={joinLabels(detail, !isOwnTask && assigneeName)}
      onPress={() => router.navigate(`/processes/${process.id}`)}
    >
      <StatusTag status={process.status} />
      <Row gap="xs">
        <DueDateTag process={process} today={today} />
        {syncState === 'synced' && (
          <View role="img" aria-label={t('sync.rowState.synced')}>
            <Icon name="cloud-done-outline" size={16} />
          </View>
        )}
      </Row>
      <SyncTag syncState={syncState} />
    </ListRow>
  );
}
