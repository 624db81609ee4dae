import { Platform, type KeyboardTypeOptions } from 'react-native';

import { getCodeKey } from '@/domain/matchKeys';

/** The numeric keypads of iOS have no minus key. */
export const SIGNED_NUMBER_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

/** An import finds a record by its external ID, so `editedRecord` cannot take that of another in `records`. */
export function isExternalIdAvailable(
  externalId: string | null,
  editedRecord: { externalId: string | null } | undefined,
  records: readonly { externalId: string | null }[],
): boolean {
  if (externalId === null || getCodeKey(externalId) === getCodeKey(editedRecord?.externalId ?? ''))
    return true;
  return records.every((record) => getCodeKey(record.externalId ?? '') !== getCodeKey(externalId));
}
