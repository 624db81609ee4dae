import type { Attachment } from '@/domain/entities/attachment';
import { parseValue, signatureSchema, type Signature } from '@/domain/forms/values';
import { importAttachmentFile, removeFormAttachment, saveAttachment } from '@/redux/attachmentThunks';
import { estimateServerTime } from '@/redux/database/createOps';
import { saveAnswers } from '@/redux/processThunks';
import type { RootState } from '@/redux/rootReducer';
import { selectFormValues } from '@/redux/selectors/processes';
import { selectRow } from '@/redux/selectors/rows';
import type { AppThunk } from '@/redux/store';

export interface SignatureTarget {
  processId: string;
  valueKey: string;
}

export type Signer = Pick<Signature, 'signerName' | 'signerRole'>;

export type SignatureInput = Signer &
  (
    | { outcome: 'signed'; pngBase64: string; contentHash: string }
    | { outcome: 'refused' | 'absent'; note: string }
  );

export function selectSignatureAttachment(
  state: RootState,
  { processId, valueKey }: SignatureTarget,
): Attachment | undefined {
  const signature = parseValue(signatureSchema, selectFormValues(state, processId)[valueKey]);
  if (signature?.outcome !== 'signed') return undefined;
  return selectRow(state, 'attachments', signature.attachmentId, processId);
}

/** Replaces the value of a signature field, and removes its previous PNG. An `input` of null clears the field. */
export function saveSignature(
  target: SignatureTarget,
  input: SignatureInput | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { processId, valueKey } = target;
    const previousAttachment = selectSignatureAttachment(getState(), target);
    const signedAt = estimateServerTime(getState(), services);
    if (input?.outcome === 'signed') {
      const { pngBase64, ...signature } = input;
      const attachment = await dispatch(
        importAttachmentFile({
          processId,
          fieldKey: valueKey,
          kind: 'signature',
          signerName: input.signerName,
          source: { base64: pngBase64 },
        }),
      );
      dispatch(
        saveAttachment(attachment, { [valueKey]: { ...signature, signedAt, attachmentId: attachment.id } }),
      );
    } else {
      dispatch(saveAnswers(processId, { [valueKey]: input && { ...input, signedAt } }));
    }
    if (previousAttachment) await dispatch(removeFormAttachment(previousAttachment));
    await services.persistence.waitUntilStored();
  };
}
