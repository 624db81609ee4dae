import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormSchema } from '@/domain/forms/schema';
import { findCompletingChoice } from '@/domain/schedules/roundForm';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { formatAnswer } from '@/i18n/formatAnswer';
import { saveAnswers } from '@/redux/processThunks';
import { useServices } from '@/services/ServicesContext';

import { useFormController } from '../forms/FormContext';
import { cancelDeferredSubmit, deferSubmit } from './deferredSubmit';
import { selectSharedValues } from './roundSelectors';
import { saveSiteAnswers } from './roundThunks';

export interface SiteActions {
  /** The label of the field that one tap answers, and the answers to choose from. Null if a site needs its form. */
  choice: { label: string; answerTexts: string[] } | null;
  answerText: string | null;
  /** By process ID, the answer that its tap recorded. */
  recordedTexts: Record<string, string>;
  selectAnswer: (answerText: string) => void;
  recordSite: (processId: string) => void;
  undoSite: (processId: string) => void;
  openForm: (processId: string) => void;
}

/** Call it inside the `FormHost` of the round's shared sections. */
export function useSiteActions(
  roundId: string,
  schema: FormSchema,
  onSharedIncomplete: () => void,
): SiteActions {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { haptics } = useServices();
  const { showError, showWarning } = useToast();
  const { dispatch } = useAppStore();
  const { getSnapshot, revealErrors } = useFormController();
  const sharedValues = useAppSelector((state) => selectSharedValues(state, roundId, schema));
  const [selectedText, setSelectedText] = useState<string>();
  const [recordedTexts, setRecordedTexts] = useState<Record<string, string>>({});

  const choice = findCompletingChoice(schema, sharedValues);
  const answers =
    choice?.answers.map((value) => ({
      value,
      text: formatAnswer(t, formatters, choice.field, value) ?? '',
    })) ?? [];
  const answer = answers.find(({ text }) => text === selectedText) ?? answers[0];

  return {
    choice: choice && { label: choice.field.label, answerTexts: answers.map(({ text }) => text) },
    answerText: answer?.text ?? null,
    recordedTexts,
    selectAnswer: setSelectedText,
    recordSite(processId) {
      if (!choice || !answer) return;
      if (getSnapshot().errors.size > 0) {
        haptics.play('error');
        revealErrors();
        showWarning(t('schedules.round.sharedIncomplete'));
        onSharedIncomplete();
        return;
      }
      dispatch(saveSiteAnswers(roundId, processId, { ...sharedValues, [choice.field.key]: answer.value }));
      setRecordedTexts((texts) => ({ ...texts, [processId]: answer.text }));
      haptics.play('success');
      dispatch(deferSubmit(processId)).catch(showError);
    },
    undoSite(processId) {
      dispatch(cancelDeferredSubmit(processId));
      if (choice) dispatch(saveAnswers(processId, { [choice.field.key]: null }));
    },
    openForm(processId) {
      dispatch(saveSiteAnswers(roundId, processId, sharedValues));
      router.navigate(`/processes/${processId}/form`);
    },
  };
}
