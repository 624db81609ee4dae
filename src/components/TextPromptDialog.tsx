import type { ComponentProps, ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ActionDialog } from './ActionDialog';
import { ControlledTextField } from './ControlledTextField';

interface TextPromptDialogProps extends Omit<ComponentProps<typeof ActionDialog>, 'onConfirm' | 'children'> {
  inputLabel: string;
  initialText?: string;
  isMultiline?: boolean;
  /** The error for blank text. Without it, the text is optional. */
  requiredMessage?: string;
  onConfirm: (text: string) => unknown;
}

export function TextPromptDialog({
  inputLabel,
  initialText = '',
  isMultiline = false,
  requiredMessage,
  onConfirm,
  ...dialogProps
}: TextPromptDialogProps): ReactElement {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { text: initialText } });
  const submitText = handleSubmit(async ({ text }) => {
    if (requiredMessage && text.trim() === '') setError('text', { message: requiredMessage });
    else await onConfirm(text.trim());
  });
  return (
    <ActionDialog {...dialogProps} onConfirm={submitText}>
      <ControlledTextField
        control={control}
        name="text"
        label={inputLabel}
        isRequired={Boolean(requiredMessage)}
        multiline={isMultiline}
        autoFocus
      />
    </ActionDialog>
  );
}
