import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { getChangedFields } from '@/domain/changedFields';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useServices } from '@/services/ServicesContext';

interface RecordEditorOptions<Values, Details> {
  /** Undefined for a new record. */
  record: (NoInfer<Details> & { id: string }) | undefined;
  schema: z.ZodType<Details, Values>;
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** By field name. A field without an entry can only fail by being empty. */
  errorMessages: Partial<Record<PropertyKey, string>>;
  /** Runs after validation. The form stays open if it returns false. */
  confirmSave?: (details: Details) => boolean | Promise<boolean>;
  saveChanges: (recordId: string, changes: Partial<Details>) => void;
  closeEditor: (recordId: string) => void;
}

interface RecordEditor<Values extends FieldValues, Details> {
  form: UseFormReturn<Values, unknown, Details>;
  submitForm: () => Promise<void>;
}

/** The form of a property, unit or contact. It saves only the fields that the user changed. */
export function useRecordEditor<Values extends FieldValues, Details extends FieldValues>({
  record,
  schema,
  defaultValues,
  errorMessages,
  confirmSave,
  saveChanges,
  closeEditor,
}: RecordEditorOptions<Values, Details>): RecordEditor<Values, Details> {
  const { t } = useTranslation();
  const { createId } = useServices();
  // A comparison with `record` would revert a colleague's edit that arrives while the form is open, and would
  // report a number that its input shows rounded.
  const [initialDetails] = useState(() => record && (schema.safeParse(defaultValues).data ?? record));
  const isSavedRef = useRef(false);
  const form = useForm<Values, unknown, Details>({
    defaultValues,
    resolver: zodResolver(schema, {
      error: ({ path }) => errorMessages[path?.[0] ?? ''] ?? t('common.required'),
    }),
  });
  const { allowLeaving } = useDiscardPrompt(form.formState.isDirty);

  async function saveDetails(details: Details): Promise<void> {
    // The button stays pressable while the screen slides out.
    if (isSavedRef.current) return;
    const recordId = record?.id ?? createId();
    if (confirmSave && !(await confirmSave(details))) return;
    const changes = getChangedFields(initialDetails, details);
    if (Object.keys(changes).length > 0) saveChanges(recordId, changes);
    isSavedRef.current = true;
    allowLeaving();
    closeEditor(recordId);
  }

  return { form, submitForm: () => form.handleSubmit(saveDetails)() };
}
