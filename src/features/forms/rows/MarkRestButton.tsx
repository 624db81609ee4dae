import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import type { FieldDef } from '@/domain/forms/schema';
import { getChildKey } from '@/domain/forms/valueKeys';
import {
  checklistItemSchema,
  createChecklistItem,
  isEmptyValue,
  parseValue,
  type FormValues,
} from '@/domain/forms/values';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/services/ServicesContext';

import { useFormController, useSnapshot } from '../FormContext';

interface MarkRestButtonProps {
  field: FieldDef;
  valueKey: string;
  cardTitle: string;
  /** The header's button shows only while no item is rated. */
  position: 'header' | 'footer';
}

/** Rates the unanswered items of one checklist as OK, with Undo. */
export function MarkRestButton({
  field,
  valueKey,
  cardTitle,
  position,
}: MarkRestButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showSuccess } = useToast();
  const { isReadOnly, getSnapshot, saveValues } = useFormController();
  const itemKeys = (field.options ?? []).map((_, itemIndex) => getChildKey(valueKey, itemIndex));
  const listUnansweredKeys = (values: FormValues): string[] =>
    itemKeys.filter((key) => isEmptyValue(values[key]));
  const unansweredCount = useSnapshot(({ values }) => listUnansweredKeys(values).length);
  if (isReadOnly || unansweredCount === 0 || (position === 'header' && unansweredCount < itemKeys.length))
    return null;

  function listKeysRatedOk(keys: string[]): string[] {
    return keys.filter((key) => parseValue(checklistItemSchema, getSnapshot().values[key])?.rating === 'ok');
  }

  function markRestOk(): void {
    const keys = listUnansweredKeys(getSnapshot().values);
    saveValues(Object.fromEntries(keys.map((key) => [key, createChecklistItem('ok')])));
    // On a signed form, the save is still waiting for the user's confirmation.
    if (listKeysRatedOk(keys).length === 0) return;
    haptics.play('success');
    showSuccess(t('forms.checklist.marked', { count: keys.length }), {
      label: t('common.undo'),
      onPress: () => saveValues(Object.fromEntries(listKeysRatedOk(keys).map((key) => [key, null]))),
    });
  }

  const label = t(position === 'header' ? 'forms.checklist.markAll' : 'forms.checklist.markRest');
  return (
    <PillButton
      isCompact
      variant="tinted"
      hue="success"
      icon="checkmark-done"
      label={label}
      accessibilityLabel={`${cardTitle}, ${field.label}: ${label}`}
      onPress={markRestOk}
    />
  );
}
