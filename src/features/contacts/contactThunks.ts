import type { ContactDetails } from '@/domain/entities/contact';
import { selectRow } from '@/redux/selectors/rows';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { AppThunk } from '@/redux/store';

import { enqueueSave } from '../properties/propertyThunks';

export function saveContact(id: string, editedFields: Partial<ContactDetails>): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { propertyId, unitId } = { ...selectRow(state, 'contacts', id), ...editedFields };
    // Both IDs are sent together, or a concurrent edit could pair one property with the unit of another.
    const isSiteEdited = 'propertyId' in editedFields || 'unitId' in editedFields;
    const changes = isSiteEdited ? { ...editedFields, propertyId, unitId } : editedFields;
    dispatch(
      enqueueSave({
        command: { name: 'saveContact', input: { id, changes } },
        table: 'contacts',
        payload: { ...changes, id, orgId: selectCurrentUser(state).orgId },
      }),
    );
  };
}
