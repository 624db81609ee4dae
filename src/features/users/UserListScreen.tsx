import { createSelector } from '@reduxjs/toolkit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList, ListHeading } from '@/components/CardList';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { InitialsTile } from '@/components/InitialsTile';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { StackScreen } from '@/components/StackScreen';
import type { User } from '@/domain/entities/user';
import { createSearch, sortByText } from '@/domain/searchText';
import { getUserStatus, USER_STATUSES, type UserStatus } from '@/domain/userStatus';
import { useAppSelector } from '@/hooks/useStore';
import { selectUsers } from '@/redux/selectors/rows';
import { selectCurrentUser, selectOrganization } from '@/redux/selectors/session';

import { allowEmailWrap } from '../contacts/allowEmailWrap';
import { RoleGate } from '../shell/RoleGate';
import { UsersOfflineNotice } from './UsersOfflineNotice';
import { OpenWorkTag, RoleTag } from './UserTags';

type ListItem = { type: 'heading'; status: UserStatus; userCount: number } | { type: 'user'; user: User };

const selectUserSearch = createSelector([selectUsers], (users) =>
  createSearch(
    sortByText(users, ({ name }) => name),
    ({ name, email }) => `${name} ${email}`,
  ),
);

function createListItems(users: readonly User[]): ListItem[] {
  return USER_STATUSES.flatMap((status): ListItem[] => {
    const userItems = users
      .filter((user) => getUserStatus(user) === status)
      .map((user) => ({ type: 'user', user }) as const);
    return userItems.length > 0
      ? [{ type: 'heading', status, userCount: userItems.length }, ...userItems]
      : [];
  });
}

function UserRow({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isCurrentUser = useAppSelector(selectCurrentUser).id === user.id;
  return (
    <ListRow
      leading={<InitialsTile name={user.name} />}
      title={isCurrentUser ? t('users.ownName', { name: user.name }) : user.name}
      subtitle={allowEmailWrap(user.email)}
      onPress={() => router.navigate(`/users/${user.id}`)}
    >
      <RoleTag user={user} />
      <OpenWorkTag user={user} />
    </ListRow>
  );
}

function UserList(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchUsers = useAppSelector(selectUserSearch);
  const hasColleagues = useAppSelector(selectUsers).length > 1;
  const organization = useAppSelector(selectOrganization);
  const inviteAction = {
    icon: 'person-add-outline',
    label: t('users.invite'),
    onPress: () => router.navigate('/users/invite'),
  } as const;
  return (
    <StackScreen title={t('users.title')} subtitle={organization.name}>
      <CardList
        data={createListItems(searchUsers(query))}
        keyExtractor={(item) => (item.type === 'user' ? item.user.id : item.status)}
        getItemType={({ type }) => type}
        renderItem={({ item }) =>
          item.type === 'user' ? (
            <UserRow user={item.user} />
          ) : (
            <ListHeading title={t(`users.status.${item.status}`)} detail={String(item.userCount)} />
          )
        }
        ListHeaderComponent={
          <Column gap="md">
            <UsersOfflineNotice />
            {hasColleagues && (
              <SearchField placeholder={t('users.search')} query={query} onChange={setQuery} />
            )}
          </Column>
        }
        ListEmptyComponent={query === '' ? null : <NoMatchState onReset={() => setQuery('')} />}
        ListFooterComponent={
          hasColleagues ? null : (
            <EmptyState
              icon="people-outline"
              title={t('users.empty.title')}
              body={t('users.empty.body')}
              action={inviteAction}
            />
          )
        }
        createAction={hasColleagues && inviteAction}
      />
    </StackScreen>
  );
}

export function UserListScreen(): ReactElement {
  return (
    <RoleGate minimumRole="admin">
      <UserList />
    </RoleGate>
  );
}
