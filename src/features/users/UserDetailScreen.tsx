import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { InitialsTile } from '@/components/InitialsTile';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { RoundIconButton } from '@/components/RoundIconButton';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionCard } from '@/components/SectionCard';
import { StackScreen } from '@/components/StackScreen';
import type { User } from '@/domain/entities/user';
import { sortByText } from '@/domain/searchText';
import { INVITATION_LIFETIME_DAYS } from '@/domain/signIn';
import { getUserStatus } from '@/domain/userStatus';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectCurrentUser } from '@/redux/selectors/session';

import { PhoneAndEmailRows } from '../contacts/PhoneAndEmailRows';
import { TaskRow } from '../tasks/TaskRow';
import { AccessButtons } from './AccessButtons';
import { selectOpenWork } from './openWork';
import { ReassignmentSheet } from './ReassignmentSheet';
import { UserGate } from './UserGate';
import { UsersOfflineNotice } from './UsersOfflineNotice';
import { OpenWorkTag, ROLE_APPEARANCES, UserStatusTag } from './UserTags';

const MAX_LISTED_TASK_COUNT = 5;

function UserSummaryCard({ user }: { user: User }): ReactElement {
  return (
    <SectionCard isRaised>
      <ListRow variant="plain" leading={<InitialsTile name={user.name} size={56} />} title={user.name}>
        <UserStatusTag user={user} />
        <OpenWorkTag user={user} />
      </ListRow>
      <Divider />
      <PhoneAndEmailRows name={user.name} phone={user.phone} email={user.email} />
    </SectionCard>
  );
}

function OpenWorkCard({ user, onReassign }: { user: User; onReassign: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const processes = useAppSelector((state) => selectOpenWork(state, user.id));
  const listedProcesses = sortByText(processes, ({ dueDate }) => dueDate).slice(0, MAX_LISTED_TASK_COUNT);
  const unlistedCount = processes.length - listedProcesses.length;
  return (
    <SectionCard icon="clipboard-outline" title={t('users.openWork.title')}>
      {listedProcesses.map((process) => (
        <TaskRow key={process.id} variant="plain" process={process} today={today} />
      ))}
      {unlistedCount > 0 && (
        <AppText color="secondaryText">{t('users.openWork.more', { unlistedCount })}</AppText>
      )}
      {processes.length > 0 ? (
        <PillButton
          isCompact
          variant="tinted"
          icon="swap-horizontal"
          label={t('users.reassignment.all')}
          onPress={onReassign}
        />
      ) : (
        <AppText color="secondaryText">{t('users.openWork.empty')}</AppText>
      )}
    </SectionCard>
  );
}

function UserDetail({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useAppSelector(selectCurrentUser).id === user.id;
  const [isReassigning, setIsReassigning] = useState(false);
  const openReassignment = (): void => setIsReassigning(true);
  const openEditor = (): void => router.navigate(`/users/${user.id}/edit`);
  return (
    <StackScreen
      title={t('users.detailTitle')}
      hasOverlap
      headerActions={
        <RoundIconButton icon="pencil" variant="header" label={t('users.edit')} onPress={openEditor} />
      }
      footer={!isCurrentUser && <AccessButtons user={user} onReassign={openReassignment} />}
    >
      <ScrollBody>
        <UserSummaryCard user={user} />
        <UsersOfflineNotice />
        {getUserStatus(user) === 'invited' && (
          <Notice
            icon="mail-unread-outline"
            hue="primary"
            title={t('users.invitation.openTitle')}
            body={t('users.invitation.openBody', { dayCount: INVITATION_LIFETIME_DAYS })}
          />
        )}
        <SectionCard
          icon="key-outline"
          title={t('users.role')}
          accessory={
            <PillButton isCompact variant="text" label={t('users.changeRole')} onPress={openEditor} />
          }
        >
          <ListRow
            variant="plain"
            leading={<IconTile {...ROLE_APPEARANCES[user.role]} />}
            title={t(`terms.role.${user.role}`)}
            subtitle={t(`users.roleDescriptions.${user.role}`)}
          />
        </SectionCard>
        <OpenWorkCard user={user} onReassign={openReassignment} />
      </ScrollBody>
      {isReassigning && <ReassignmentSheet userId={user.id} onClose={() => setIsReassigning(false)} />}
    </StackScreen>
  );
}

export function UserDetailScreen({ userId }: { userId: string }): ReactElement {
  return <UserGate userId={userId}>{(user) => <UserDetail user={user} />}</UserGate>;
}
