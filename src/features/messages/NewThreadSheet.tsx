import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type Option } from '@/components/OptionSheet';
import { joinLabels } from '@/domain/joinLabels';
import { isClosed } from '@/domain/processes/process';
import { sortByText } from '@/domain/searchText';
import { useAppStore } from '@/hooks/useStore';
import type { RootState } from '@/redux/rootReducer';
import { selectProcesses, selectSiteLabel, selectTemplateOf } from '@/redux/selectors/processes';
import { selectRow } from '@/redux/selectors/rows';
import { selectCurrentUser } from '@/redux/selectors/session';
import { KIND_APPEARANCES } from '@/theme/appearances';

function selectOpenProcessOptions(state: RootState): Option[] {
  const userId = selectCurrentUser(state).id;
  const options = selectProcesses(state)
    .filter((process) => !isClosed(process))
    .map((process) => {
      const template = selectTemplateOf(state, process);
      const assignee = selectRow(state, 'users', process.assigneeId);
      return {
        id: process.id,
        label: selectSiteLabel(state, process),
        detail: joinLabels(template?.title, assignee?.id !== userId && assignee?.name),
        tile: KIND_APPEARANCES[template?.kind ?? 'custom'],
      };
    });
  return sortByText(options, ({ label }) => label);
}

/** Opens the thread of the process that the user chooses. */
export function NewThreadSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  // Read once, so that a sync cycle does not move the rows under the user's finger.
  const [options] = useState(() => selectOpenProcessOptions(store.getState()));
  return (
    <OptionSheet
      title={t('messages.list.chooseProcess')}
      options={options}
      selectedIds={[]}
      emptyText={t('messages.list.noProcesses')}
      onChange={([processId]) => {
        if (processId) router.navigate(`/processes/${processId}/messages`);
      }}
      onClose={onClose}
    />
  );
}
