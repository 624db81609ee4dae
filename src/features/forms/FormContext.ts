import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldDef } from '@/domain/forms/schema';
import type { ValidationCode } from '@/domain/forms/validateAnswer';
import type { FormValue } from '@/domain/forms/values';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/hooks/useStore';
import type { RootState } from '@/redux/rootReducer';

import type { FormSnapshot, FormSource } from './formSnapshot';

export interface FormController extends FormSource {
  selectSnapshot: (state: RootState) => FormSnapshot;
  /** For event handlers, which need the current answers without subscribing to them. */
  getSnapshot: () => FormSnapshot;
  /** The keys that had an error at the last call of `revealErrors`. */
  revealedKeys: ReadonlySet<string>;
  /** Shows all errors, and scrolls to the row with `rowKey` or else to the first error. */
  revealErrors: (rowKey?: string) => void;
  scrollToRow: (rowKey: string) => void;
}

export const FormContext = createContext<FormController | null>(null);

export function useFormController(): FormController {
  const controller = use(FormContext);
  if (!controller) throw new Error('useFormController requires a FormContext provider');
  return controller;
}

export function useSnapshot<Selection>(selectPart: (snapshot: FormSnapshot) => Selection): Selection {
  const { selectSnapshot } = useFormController();
  return useAppSelector((state) => selectPart(selectSnapshot(state)));
}

export function useAnswer(valueKey: string): [FormValue | undefined, (value: FormValue) => void] {
  const { saveValues } = useFormController();
  return [useSnapshot(({ values }) => values[valueKey]), (value) => saveValues({ [valueKey]: value })];
}

/** Errors in what the user entered show at once. Missing answers show only after Submit. */
const IMMEDIATE_CODES: readonly ValidationCode[] = [
  'invalid_number',
  'below_min',
  'above_max',
  'signature_outdated',
  'too_many_photos',
];

function useErrorText(field: FieldDef | null, code: ValidationCode | undefined): string | undefined {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();
  if (!code) return undefined;
  if (code === 'required' && field?.type === 'photo') return t('forms.errors.photoRequired');
  return t(`forms.errors.${code}`, {
    min: formatDecimal(field?.min ?? 0),
    max: formatDecimal(field?.max ?? 0),
  });
}

export function useVisibleError(field: FieldDef | null, valueKey: string): string | undefined {
  const { revealedKeys, isReadOnly } = useFormController();
  const code = useSnapshot(({ errors }) => errors.get(valueKey));
  const isVisible =
    code !== undefined && !isReadOnly && (revealedKeys.has(valueKey) || IMMEDIATE_CODES.includes(code));
  return useErrorText(field, isVisible ? code : undefined);
}
