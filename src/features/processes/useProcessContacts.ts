import { shallowEqual } from 'react-redux';

import type { Contact } from '@/domain/entities/contact';
import type { Process } from '@/domain/processes/process';
import { useAppSelector } from '@/hooks/useStore';
import { selectRow } from '@/redux/selectors/rows';

export function useProcessContacts({ contactIds }: Process): Contact[] {
  return useAppSelector(
    (state) => contactIds.flatMap((contactId) => selectRow(state, 'contacts', contactId) ?? []),
    shallowEqual,
  );
}
