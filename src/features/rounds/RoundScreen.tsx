import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { CardList } from '@/components/CardList';
import { ChipGroup, ChoiceChip } from '@/components/ChoiceChip';
import { EmptyStateScreen } from '@/components/EmptyStateScreen';
import { FieldFrame } from '@/components/FieldFrame';
import { HeaderProgress } from '@/components/HeaderProgress';
import { KeyboardScrollView } from '@/components/KeyboardScrollView';
import { Column } from '@/components/Layout';
import { SectionCard } from '@/components/SectionCard';
import { StackScreen } from '@/components/StackScreen';
import type { FormTemplate } from '@/domain/entities/template';
import type { Process } from '@/domain/processes/process';
import { getSharedSchema } from '@/domain/schedules/roundForm';
import { getRoundProgress } from '@/domain/schedules/rounds';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { draftSaved } from '@/redux/draftsSlice';
import { selectTemplateOf } from '@/redux/selectors/processes';

import { useSnapshot } from '../forms/FormContext';
import { FormHost } from '../forms/FormHost';
import type { FormSource } from '../forms/formSnapshot';
import { FormRowView } from '../forms/rows/FormRowView';
import { SessionNotice } from '../shell/SessionNotice';
import {
  getSharedDraftKey,
  isRoundComplete,
  selectHasEditableSite,
  selectRoundSites,
  selectSharedValues,
} from './roundSelectors';
import { SiteRow } from './SiteRow';
import { useRoundFooter } from './useRoundFooter';
import { useSiteActions, type SiteActions } from './useSiteActions';

interface RoundProps {
  roundId: string;
  template: FormTemplate;
  sites: readonly Process[];
}

/** The shared sections of the form, and the choice of what a tap records. */
function RoundSetup({
  actions: { choice, answerText, selectAnswer },
}: {
  actions: SiteActions;
}): ReactElement {
  const { t } = useTranslation();
  const rows = useSnapshot((snapshot) => snapshot.rows);
  return (
    <Column>
      {rows.map((row) => (
        <FormRowView key={row.key} row={row} />
      ))}
      {choice && (
        <SectionCard title={t('schedules.round.tapAnswer')}>
          <FieldFrame label={choice.label}>
            <ChipGroup role="radiogroup">
              {choice.answerTexts.map((text) => (
                <ChoiceChip
                  key={text}
                  label={text}
                  isSelected={text === answerText}
                  onPress={() => selectAnswer(text)}
                />
              ))}
            </ChipGroup>
          </FieldFrame>
        </SectionCard>
      )}
    </Column>
  );
}

function RoundSites({ roundId, template, sites }: RoundProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDay } = useFormatters();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Process>>(null);
  const actions = useSiteActions(roundId, template.schema, () =>
    listRef.current?.scrollToTop({ animated: !isMotionReduced }),
  );
  const hasEditableSite = useAppSelector((state) => selectHasEditableSite(state, roundId));
  const footer = useRoundFooter(roundId, sites);
  const { doneCount, siteCount } = getRoundProgress(sites);
  return (
    <StackScreen
      title={template.title}
      subtitle={sites[0] && formatLongDay(sites[0].dueDate)}
      headerContent={
        <HeaderProgress
          label={
            isRoundComplete(sites)
              ? t('schedules.round.complete')
              : t('schedules.round.progress', { doneCount, siteCount })
          }
          value={doneCount}
          maxValue={siteCount}
        />
      }
      footer={footer}
    >
      <SessionNotice />
      <CardList
        ref={listRef}
        data={sites}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SiteRow process={item} actions={actions} />}
        renderScrollComponent={KeyboardScrollView}
        ListHeaderComponent={hasEditableSite ? <RoundSetup actions={actions} /> : null}
      />
    </StackScreen>
  );
}

function Round(roundProps: RoundProps): ReactElement {
  const { roundId, template } = roundProps;
  const store = useAppStore();
  const source = useMemo((): FormSource => {
    const selectValues: FormSource['selectValues'] = (state) =>
      selectSharedValues(state, roundId, template.schema);
    return {
      template: { ...template, schema: getSharedSchema(template.schema) },
      processId: null,
      isReadOnly: false,
      selectValues,
      saveValues: (values) =>
        store.dispatch(
          draftSaved({
            key: getSharedDraftKey(roundId),
            value: { ...selectValues(store.getState()), ...values },
          }),
        ),
    };
  }, [roundId, template, store]);
  return (
    <FormHost source={source}>
      <RoundSites {...roundProps} />
    </FormHost>
  );
}

export function RoundScreen({ roundId }: { roundId: string }): ReactElement {
  const { t } = useTranslation();
  const sites = useAppSelector((state) => selectRoundSites(state, roundId));
  const template = useAppSelector((state) => selectTemplateOf(state, sites[0]));
  if (template) return <Round roundId={roundId} template={template} sites={sites} />;
  return (
    <EmptyStateScreen
      screenTitle={t('schedules.round.title')}
      icon="trail-sign-outline"
      title={t('schedules.round.missing.title')}
      body={t('schedules.round.missing.body')}
    />
  );
}
