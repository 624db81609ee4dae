import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';
import type { Process } from '@/domain/processes/process';
import { createSearch } from '@/domain/searchText';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import type { RootState } from '@/redux/rootReducer';
import { selectSiteLabel, selectTemplateOf } from '@/redux/selectors/processes';
import { selectRow } from '@/redux/selectors/rows';

import { FirstSyncGate } from '../shell/FirstSyncGate';
import { TabScreen } from '../shell/TabScreen';
import { NewThreadSheet } from './NewThreadSheet';
import { ThreadRow } from './ThreadRow';
import { selectThread, selectThreadSummaries } from './threadSelectors';

function selectThreadSearchText(state: RootState, process: Process): string {
  return [
    selectSiteLabel(state, process),
    selectRow(state, 'properties', process.propertyId)?.name,
    selectTemplateOf(state, process)?.title,
    ...process.messageAuthorIds.map((authorId) => selectRow(state, 'users', authorId)?.name),
    ...selectThread(state, process.id).messages.map(({ body }) => body),
  ].join(' ');
}

export function ThreadListScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const today = useToday();
  const summaries = useAppSelector(selectThreadSummaries);
  const [query, setQuery] = useState('');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const searchThreads = useMemo(
    () => createSearch(summaries, ({ process }) => selectThreadSearchText(store.getState(), process)),
    [store, summaries],
  );

  return (
    <TabScreen title={t('common.tabs.messages')}>
      <CardList
        data={searchThreads(query)}
        keyExtractor={({ process }) => process.id}
        renderItem={({ item }) => <ThreadRow {...item} today={today} />}
        ListHeaderComponent={
          summaries.length > 0 || query !== '' ? (
            <SearchField placeholder={t('messages.list.search')} query={query} onChange={setQuery} />
          ) : null
        }
        ListEmptyComponent={
          <FirstSyncGate>
            {query === '' ? (
              <EmptyState
                icon="chatbubbles-outline"
                title={t('messages.list.emptyTitle')}
                body={t('messages.list.emptyBody')}
              />
            ) : (
              <NoMatchState onReset={() => setQuery('')} />
            )}
          </FirstSyncGate>
        }
        createAction={{
          isAboveTabBar: true,
          icon: 'create-outline',
          label: t('messages.list.newMessage'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && <NewThreadSheet onClose={() => setIsSheetOpen(false)} />}
    </TabScreen>
  );
}
