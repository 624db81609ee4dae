import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { DetailLine } from '@/components/DetailLine';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PillButton } from '@/components/PillButton';
import { SectionCard } from '@/components/SectionCard';
import { StatusTag } from '@/components/Tag';
import { formatPropertySubtitle } from '@/domain/entities/property';
import { getTaskGroup } from '@/domain/processes/taskGroups';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { useUserName } from '@/hooks/useUserName';
import { selectSiteLabel } from '@/redux/selectors/processes';
import { selectRow } from '@/redux/selectors/rows';
import { selectProcessSyncState } from '@/redux/selectors/syncStatus';
import { KIND_APPEARANCES } from '@/theme/appearances';

import { SyncTag } from '../shell/SyncTag';
import type { LoadedProcess } from './ProcessGate';
import { useProcessPermissions } from './useProcessPermissions';

export function ProcessSummaryCard({ process, template }: LoadedProcess): ReactElement {
  const { t } = useTranslation();
  const dueDate = useFormatters().formatDate(process.dueDate);
  const isOverdue = getTaskGroup(process, useToday()) === 'overdue';
  const property = useAppSelector((state) => selectRow(state, 'properties', process.propertyId));
  const siteLabel = useAppSelector((state) => selectSiteLabel(state, process));
  const syncState = useAppSelector((state) => selectProcessSyncState(state, process.id));
  const assigneeName = useUserName(process.assigneeId);
  const { canEdit, canRequest } = useProcessPermissions(process);
  return (
    <SectionCard isRaised>
      <ListRow
        variant="plain"
        leading={<IconTile {...KIND_APPEARANCES[template.kind]} size={52} />}
        title={siteLabel}
        subtitle={property && formatPropertySubtitle(property)}
        onPress={() => router.navigate(`/properties/${process.propertyId}`)}
      >
        <StatusTag status={process.status} />
        <SyncTag syncState={syncState} />
      </ListRow>
      <Divider />
      <DetailLine icon="person-outline" label={t('processes.fields.assignee')} value={assigneeName} />
      <DetailLine
        icon="calendar-outline"
        label={t('processes.fields.dueDate')}
        value={isOverdue ? t('processes.overdue', { date: dueDate }) : dueDate}
        color={isOverdue ? 'danger' : 'text'}
      />
      {!canEdit && (
        <PillButton
          variant="tinted"
          icon="reader-outline"
          label={t(canRequest('approve') ? 'processes.actions.review' : 'processes.actions.openForm')}
          onPress={() => router.navigate(`/processes/${process.id}/form`)}
        />
      )}
    </SectionCard>
  );
}
