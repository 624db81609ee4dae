import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Column } from '@/components/Layout';
import { PillButton } from '@/components/PillButton';
import { goBack, StackScreen } from '@/components/StackScreen';
import { joinLabels } from '@/domain/joinLabels';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useToast } from '@/hooks/useToast';
import { saveAnswers } from '@/redux/processThunks';
import { selectFormValues, selectSiteLabel } from '@/redux/selectors/processes';

import { PreviousConditionNotice } from '../previousCondition/PreviousAnswers';
import { ExportButton } from '../processes/ExportButton';
import { ProcessGate, type LoadedProcess } from '../processes/ProcessGate';
import { ProcessNotices } from '../processes/ProcessNotices';
import { ReviewButtons } from '../processes/ReviewButtons';
import { useProcessPermissions } from '../processes/useProcessPermissions';
import { useSubmitProcess } from '../processes/useSubmitProcess';
import { SessionNotice } from '../shell/SessionNotice';
import { FindingsCard } from './FindingsCard';
import { useFormController } from './FormContext';
import { FormHost } from './FormHost';
import { FormList } from './FormList';
import { FormProgressBar } from './FormProgressBar';
import type { FormSource } from './formSnapshot';
import { MissingAnswersButton } from './MissingAnswersButton';
import { SaveIndicator } from './SaveIndicator';
import { SectionChips } from './SectionChips';
import { useSignatureGuard } from './useSignatureGuard';

interface FormScreenProps {
  processId: string;
  /** Opens the form at its first error. */
  startsAtErrors: boolean;
}

type ProcessFormProps = LoadedProcess & Pick<FormScreenProps, 'startsAtErrors'>;

function useFooter({ process, template }: LoadedProcess): ReactElement | null {
  const { t } = useTranslation();
  const { revealErrors } = useFormController();
  const { canEdit, canExport, canRequest } = useProcessPermissions(process);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const submitForm = useSubmitProcess({
    process,
    template,
    onInvalid: revealErrors,
    onSubmitted: goBack,
  });
  if (canRequest('approve')) return <ReviewButtons process={process} onDecided={goBack} />;
  if (!canEdit) return canExport ? <ExportButton processId={process.id} /> : null;
  // The footer sits directly above the keys, where a mistyped letter would submit the form and lock it.
  if (isKeyboardVisible) {
    return (
      <PillButton
        isFlexible
        variant="tinted"
        icon="chevron-down"
        label={t('forms.hideKeyboard')}
        onPress={() => Keyboard.dismiss()}
      />
    );
  }
  return (
    <>
      <MissingAnswersButton />
      <PillButton label={t('processes.actions.submit')} onPress={submitForm} style={styles.submit} />
    </>
  );
}

function FormLayout({ process, template, startsAtErrors }: ProcessFormProps): ReactElement {
  const { t } = useTranslation();
  const { isReadOnly, revealErrors } = useFormController();
  const siteLabel = useAppSelector((state) => selectSiteLabel(state, process));
  const footer = useFooter({ process, template });
  return (
    <StackScreen
      title={template.title}
      subtitle={joinLabels(siteLabel, isReadOnly && t('forms.readOnly'))}
      headerContent={!isReadOnly && <FormProgressBar accessory={<SaveIndicator processId={process.id} />} />}
      footer={footer}
    >
      <SessionNotice />
      <SectionChips />
      <FormList
        onLoad={startsAtErrors ? () => revealErrors() : undefined}
        header={
          <Column gap="md">
            <ProcessNotices process={process} />
            {isReadOnly && <FindingsCard process={process} />}
            <PreviousConditionNotice />
            {/* Adds one gap below the header, and none if the header is empty. */}
            <View />
          </Column>
        }
      />
    </StackScreen>
  );
}

function ProcessForm(formProps: ProcessFormProps): ReactElement {
  const { process, template } = formProps;
  const processId = process.id;
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { canEdit } = useProcessPermissions(process);
  const runEdit = useSignatureGuard(processId);
  const source = useMemo(
    (): FormSource => ({
      template,
      processId,
      isReadOnly: !canEdit,
      selectValues: (state) => selectFormValues(state, processId),
      saveValues: (values) => void runEdit(() => dispatch(saveAnswers(processId, values))).catch(showError),
    }),
    [template, processId, canEdit, runEdit, dispatch, showError],
  );
  return (
    <FormHost source={source}>
      <FormLayout {...formProps} />
    </FormHost>
  );
}

export function FormScreen({ processId, startsAtErrors }: FormScreenProps): ReactElement {
  return (
    <ProcessGate processId={processId} needsContent>
      {(loaded) => <ProcessForm {...loaded} startsAtErrors={startsAtErrors} />}
    </ProcessGate>
  );
}

// Unlike `isFlexible`, this has no minimum width, so the footer keeps one row with large text.
const styles = StyleSheet.create({ submit: { flexGrow: 1 } });
