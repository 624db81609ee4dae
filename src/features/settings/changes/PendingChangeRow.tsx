import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/FieldFrame';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { LocalTable } from '@/redux/database/syncOp';
import type { IconName } from '@/theme/appearances';

import { getChangeTitle, selectChangeSubject } from './describeChange';
import { FailedChangeActions } from './FailedChangeActions';
import type { PendingChange } from './pendingChanges';

const TABLE_ICONS: Record<LocalTable, IconName> = {
  users: 'person-circle-outline',
  templates: 'documents-outline',
  properties: 'business-outline',
  units: 'home-outline',
  meters: 'speedometer-outline',
  defects: 'construct-outline',
  contacts: 'person-outline',
  schedules: 'repeat-outline',
  timeEntries: 'time-outline',
  processes: 'clipboard-outline',
  context: 'clipboard-outline',
  fieldValues: 'create-outline',
  attachments: 'attach-outline',
  messages: 'chatbubble-outline',
  readReceipts: 'checkmark-done-outline',
};

export function PendingChangeRow({ change }: { change: PendingChange }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const subject = useAppSelector((state) => selectChangeSubject(state, change, formatters));
  const { table, parentId, lastError } = change.firstOp;
  const title = getChangeTitle(change, t);
  const reason = t(`sync.errors.${lastError ?? 'unexpected'}`);
  switch (change.firstOp.state) {
    case 'pending':
      return (
        <ListRow
          leading={<IconTile icon={TABLE_ICONS[table]} hue="navy" />}
          title={title}
          subtitle={subject}
        />
      );
    case 'rejected':
      return (
        <ListRow
          leading={<IconTile icon="lock-closed-outline" hue="warning" />}
          title={subject || title}
          subtitle={reason}
          onPress={() => router.navigate(`/processes/${parentId}`)}
        />
      );
    case 'failed':
      return (
        <SectionCard>
          <ListRow
            variant="plain"
            leading={<IconTile icon={TABLE_ICONS[table]} hue="danger" />}
            title={title}
            subtitle={subject}
          />
          <FieldError message={reason} />
          <FailedChangeActions change={change} subject={subject} />
        </SectionCard>
      );
  }
}
