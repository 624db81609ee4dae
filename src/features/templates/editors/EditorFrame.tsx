import { useNavigation } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/EditorScreen';
import { goBack } from '@/components/StackScreen';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useToast } from '@/hooks/useToast';

interface EditorFrameProps<Values extends FieldValues> {
  title: string;
  subtitle: string;
  form: UseFormReturn<Values>;
  /** Returns whether the values were saved. */
  onSave: (values: Values) => boolean;
  children: ReactNode;
}

/** The screen around the inputs of a section or field: Save, and a prompt before input is discarded. */
export function EditorFrame<Values extends FieldValues>({
  title,
  subtitle,
  form,
  onSave,
  children,
}: EditorFrameProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showWarning } = useToast();
  const { isDirty } = useFormState({ control: form.control });
  const { allowLeaving } = useDiscardPrompt(isDirty);

  function saveValues(values: Values): void {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused() || !onSave(values)) return;
    allowLeaving();
    goBack();
  }

  const submitForm = form.handleSubmit(saveValues, () => showWarning(t('templates.checkInputs')));
  return (
    <EditorScreen title={title} subtitle={subtitle} onSubmit={submitForm}>
      {children}
    </EditorScreen>
  );
}
