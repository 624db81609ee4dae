import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import { StackScreen } from '@/components/StackScreen';
import { useToday } from '@/hooks/useToday';

import { TaskOrRoundRow } from '../rounds/TaskOrRoundRow';
import { FirstSyncGate } from '../shell/FirstSyncGate';
import { useOverdueTasks } from './useOverdueTasks';

export function OverdueScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [query, setQuery] = useState('');
  const processes = useOverdueTasks(query);
  const isEmpty = processes.length === 0 && query === '';
  return (
    <StackScreen title={`${t('overview.counts.overdue')} (${processes.length})`}>
      <CardList
        data={processes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TaskOrRoundRow process={item} today={today} />}
        ListHeaderComponent={
          isEmpty ? null : <SearchField placeholder={t('tasks.search')} query={query} onChange={setQuery} />
        }
        ListEmptyComponent={
          isEmpty ? (
            <FirstSyncGate>
              <EmptyState
                icon="checkmark-done-outline"
                title={t('overview.overdue.emptyTitle')}
                body={t('overview.overdue.emptyBody')}
              />
            </FirstSyncGate>
          ) : (
            <NoMatchState onReset={() => setQuery('')} />
          )
        }
      />
    </StackScreen>
  );
}
