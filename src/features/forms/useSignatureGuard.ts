import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { listSignedFields, type SignedField } from '@/domain/forms/formAttachments';
import { useConfirm } from '@/hooks/useConfirm';
import { useAppStore } from '@/hooks/useStore';
import { removeFormAttachment } from '@/redux/attachmentThunks';
import { saveAnswers } from '@/redux/processThunks';
import type { RootState } from '@/redux/rootReducer';
import { selectFormValues, selectProcess, selectTemplateOf } from '@/redux/selectors/processes';
import { selectRow } from '@/redux/selectors/rows';
import type { AppThunk } from '@/redux/store';

function selectSignedFields(state: RootState, processId: string): SignedField[] {
  const template = selectTemplateOf(state, selectProcess(state, processId));
  return template ? listSignedFields(template.schema, selectFormValues(state, processId)) : [];
}

function removeSignatures(processId: string, signedFields: SignedField[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(
      saveAnswers(processId, Object.fromEntries(signedFields.map(({ valueKey }) => [valueKey, null]))),
    );
    for (const { attachmentId } of signedFields) {
      const attachment = selectRow(getState(), 'attachments', attachmentId, processId);
      if (attachment) await dispatch(removeFormAttachment(attachment));
    }
  };
}

/**
 * Returns a function that runs an edit of answers or photos. On a signed form it first asks for confirmation and
 * removes the signatures; otherwise the edit runs synchronously.
 */
export function useSignatureGuard(processId: string): (applyEdit: () => unknown) => Promise<void> {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  return useCallback(
    async (applyEdit) => {
      const signedFields = selectSignedFields(store.getState(), processId);
      if (signedFields.length > 0) {
        const isConfirmed = await confirm({
          icon: 'create-outline',
          hue: 'danger',
          title: t('forms.signatureGuard.title'),
          body: t('forms.signatureGuard.body'),
          confirmLabel: t('forms.signatureGuard.confirm'),
        });
        if (!isConfirmed) return;
        await store.dispatch(removeSignatures(processId, signedFields));
      }
      await applyEdit();
    },
    [confirm, processId, store, t],
  );
}
