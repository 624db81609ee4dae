import { useTranslation } from 'react-i18next';

import { listVisibleFields } from '@/domain/forms/resolveForm';
import { parseValue, signatureSchema } from '@/domain/forms/values';
import { useAppSelector } from '@/hooks/useStore';
import { selectFormValues } from '@/redux/selectors/processes';
import { selectCurrentUser } from '@/redux/selectors/session';

import { useProcessContacts } from '../../processes/useProcessContacts';
import type { LoadedField } from '../FieldGate';
import { suggestSigners, type SignerSuggestions } from './suggestSigners';

/** A field that is signed again defaults to its current signer. */
export function useSignerSuggestions({ process, template, row }: LoadedField): SignerSuggestions {
  const { t } = useTranslation();
  const contacts = useProcessContacts(process);
  const user = useAppSelector(selectCurrentUser);
  const values = useAppSelector((state) => selectFormValues(state, process.id));
  const usedNames = listVisibleFields(template.schema, values)
    .filter(({ field }) => field.type === 'signature')
    .flatMap(({ valueKey }) => parseValue(signatureSchema, values[valueKey])?.signerName ?? []);
  const { candidates, defaultSigner } = suggestSigners(t, { field: row.field, contacts, user, usedNames });
  return { candidates, defaultSigner: parseValue(signatureSchema, values[row.key]) ?? defaultSigner };
}
