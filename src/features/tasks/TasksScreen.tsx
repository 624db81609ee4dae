import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { CardList, ListHeading } from '@/components/CardList';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { ScrollBody } from '@/components/ScrollBody';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { Process } from '@/domain/processes/process';
import type { TaskGroup } from '@/domain/processes/taskGroups';
import { useAppSelector } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { selectHasRole } from '@/redux/selectors/session';

import { selectSubmittedProcesses } from '../overview/review/reviewSelectors';
import { RoundStarters } from '../rounds/RoundStarters';
import { TaskOrRoundRow } from '../rounds/TaskOrRoundRow';
import { SetupChecklist } from '../settings/setup/SetupChecklist';
import { selectNeedsSetup } from '../settings/setup/setupSelectors';
import { FirstSyncGate } from '../shell/FirstSyncGate';
import { TabScreen } from '../shell/TabScreen';
import { TaskCounts } from './TaskCounts';
import { TaskFilterPanel } from './TaskFilterPanel';
import { hasActiveFilter, NO_FILTERS, TASK_VIEWS, type TaskView } from './taskFilters';
import { useTaskGroups } from './useTaskGroups';

type TaskListItem =
  { type: 'heading'; id: TaskGroup; taskCount: number } | { type: 'task'; id: string; process: Process };

function ViewSwitcher({
  view,
  onChange,
}: {
  view: TaskView;
  onChange: (view: TaskView) => void;
}): ReactElement {
  const { t } = useTranslation();
  const reviewCount = useAppSelector(selectSubmittedProcesses).length;
  const segments = TASK_VIEWS.map((value) => {
    const label = t(`tasks.views.${value}`);
    return { value, label: value === 'review' && reviewCount > 0 ? `${label} (${reviewCount})` : label };
  });
  return <SegmentedControl segments={segments} value={view} onChange={onChange} />;
}

/** For the review view, whose own counts would always be zero. */
function AllTaskCounts({ onSelect }: { onSelect: () => void }): ReactElement {
  return <TaskCounts groups={useTaskGroups('all', NO_FILTERS, '')} onSelect={onSelect} />;
}

function TaskList(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isManager = useAppSelector((state) => selectHasRole(state, 'manager'));
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<TaskListItem>>(null);
  const [managerView, setManagerView] = useState<TaskView>('all');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFilterPanelOpen, setIsFilterPanelOpen] = useState(false);
  const view = isManager ? managerView : 'mine';
  const isFiltered = query !== '' || hasActiveFilter(filters);

  const groups = useTaskGroups(view, filters, query);
  const items = groups.flatMap(({ group, processes }): TaskListItem[] => [
    { type: 'heading', id: group, taskCount: processes.length },
    ...processes.map((process) => ({ type: 'task' as const, id: process.id, process })),
  ]);

  function scrollToGroup(group: TaskGroup): void {
    const index = items.findIndex(({ id }) => id === group);
    if (index !== -1)
      void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced, viewPosition: 0.02 });
  }

  function resetFilters(): void {
    setQuery('');
    setFilters(NO_FILTERS);
  }

  return (
    <TabScreen
      title={t('common.tabs.tasks')}
      headerContent={
        view === 'review' ? (
          <AllTaskCounts onSelect={() => setManagerView('all')} />
        ) : (
          <TaskCounts groups={groups} onSelect={scrollToGroup} />
        )
      }
    >
      <CardList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) =>
          item.type === 'task' ? (
            <TaskOrRoundRow process={item.process} today={today} />
          ) : (
            <ListHeading
              title={t(`tasks.groups.${item.id}`)}
              detail={String(item.taskCount)}
              color={item.id === 'overdue' ? 'danger' : 'text'}
            />
          )
        }
        ListHeaderComponent={
          <Column gap="md">
            {isManager && <ViewSwitcher view={view} onChange={setManagerView} />}
            {(items.length > 0 || isFiltered) && (
              <SearchField
                placeholder={t('tasks.search')}
                query={query}
                onChange={setQuery}
                filter={{ isActive: hasActiveFilter(filters), onPress: () => setIsFilterPanelOpen(true) }}
              />
            )}
            {!isFiltered && view !== 'review' && <RoundStarters />}
            {!isFiltered && view === 'review' && items.length > 0 && (
              <PillButton
                variant="outlined"
                icon="checkmark-done-outline"
                label={t('overview.review.link')}
                onPress={() => router.navigate('/overview/review')}
              />
            )}
          </Column>
        }
        ListEmptyComponent={
          <FirstSyncGate>
            {isFiltered ? (
              <NoMatchState onReset={resetFilters} />
            ) : (
              <EmptyState
                icon="checkmark-done-outline"
                title={t(`tasks.empty.${view}.title`)}
                body={t(`tasks.empty.${view}.body`)}
              />
            )}
          </FirstSyncGate>
        }
        createAction={
          isManager && {
            isAboveTabBar: true,
            label: t('processes.newProcess'),
            onPress: () => router.navigate('/processes/new'),
          }
        }
      />
      {isFilterPanelOpen && (
        <TaskFilterPanel
          filters={filters}
          resultCount={items.length - groups.length}
          onChange={setFilters}
          onClose={() => setIsFilterPanelOpen(false)}
        />
      )}
    </TabScreen>
  );
}

export function TasksScreen(): ReactElement {
  const { t } = useTranslation();
  if (!useAppSelector(selectNeedsSetup)) return <TaskList />;
  return (
    <TabScreen title={t('common.tabs.tasks')}>
      <ScrollBody>
        <RoundStarters />
        <SetupChecklist />
      </ScrollBody>
    </TabScreen>
  );
}
