import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState, NoMatchState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SearchField } from '@/components/SearchField';
import { StackScreen } from '@/components/StackScreen';
import { joinLabels } from '@/domain/joinLabels';
import { createSearch } from '@/domain/searchText';
import { KIND_APPEARANCES } from '@/theme/appearances';

import { RoleGate } from '../shell/RoleGate';
import type { TemplateEntry } from './templateDrafts';
import { TemplateTags } from './TemplateTags';
import { formatFieldCount, formatTemplateTitle } from './templateTexts';
import { useTemplateEntries } from './useTemplateEntries';

function TemplateRow({ templateId, content, latest, draft }: TemplateEntry): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile {...KIND_APPEARANCES[content.kind]} />}
      title={formatTemplateTitle(t, content)}
      subtitle={joinLabels(t(`terms.kind.${content.kind}`), formatFieldCount(t, content.schema))}
      onPress={() => router.navigate(`/templates/${templateId}`)}
    >
      <TemplateTags latest={latest} draft={draft} />
    </ListRow>
  );
}

function TemplateList(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const entries = useTemplateEntries();
  const searchEntries = useMemo(
    () =>
      createSearch(
        entries,
        ({ content }) => `${formatTemplateTitle(t, content)} ${t(`terms.kind.${content.kind}`)}`,
      ),
    [entries, t],
  );
  const hasEntries = entries.length > 0;
  const createAction = {
    label: t('templates.newTemplate'),
    onPress: () => router.navigate('/templates/new'),
  };
  return (
    <StackScreen title={t('templates.title')}>
      <CardList
        data={searchEntries(query)}
        keyExtractor={({ templateId }) => templateId}
        renderItem={({ item }) => <TemplateRow {...item} />}
        ListHeaderComponent={
          hasEntries ? (
            <SearchField placeholder={t('templates.search')} query={query} onChange={setQuery} />
          ) : null
        }
        ListEmptyComponent={
          hasEntries ? (
            <NoMatchState onReset={() => setQuery('')} />
          ) : (
            <EmptyState
              icon="documents-outline"
              title={t('templates.empty.title')}
              body={t('templates.empty.body')}
            />
          )
        }
        createAction={createAction}
      />
    </StackScreen>
  );
}

export function TemplateListScreen(): ReactElement {
  return (
    <RoleGate minimumRole="admin">
      <TemplateList />
    </RoleGate>
  );
}
