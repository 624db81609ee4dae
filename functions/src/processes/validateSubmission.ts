import type { Attachment } from '@/domain/entities/attachment';
import type { Meter } from '@/domain/entities/meter';
import { listFormPhotos, listSignedFields } from '@/domain/forms/formAttachments';
import { isGpsDisabled, type GpsResult } from '@/domain/forms/gps';
import { validateForm } from '@/domain/forms/validateForm';
import type { Process } from '@/domain/processes/process';
import { RefusalError } from '@/domain/refusal';

import { getManifestRef } from '../media/mediaStorage';
import type { ProcessTransaction } from './processTransaction';
import type { FormContent } from './readFormContent';

function listSignatureAttachments({ template, values, attachments }: FormContent): Attachment[] {
  return listSignedFields(template.schema, values).map(({ valueKey, attachmentId }) => {
    const attachment = attachments.find(({ id }) => id === attachmentId);
    if (attachment?.kind !== 'signature' || attachment.fieldKey !== valueKey || attachment.isDetached) {
      throw new RefusalError(
        'media_missing',
        `attachmentId (${attachmentId}) is not a signature of key (${valueKey})`,
      );
    }
    return attachment;
  });
}

/**
 * A Submit can stay queued on a device while a later reading is approved. That reading must not refuse the form,
 * because adding the comment for a lower reading would remove the signatures.
 */
function listPreviousMeters({ history }: Process, { meters }: FormContent): Meter[] {
  const submitTime = history.findLast(({ type }) => type === 'submit')?.deviceTime ?? Infinity;
  return meters.filter(({ readAt }) => readAt <= submitTime);
}

async function assertFileStored(
  { context, transaction }: ProcessTransaction,
  attachment: Attachment,
): Promise<void> {
  const manifest = (await transaction.get(getManifestRef(context.database, attachment.remoteKey))).data();
  if (manifest?.sha256 !== attachment.sha256) {
    throw new RefusalError(
      'media_missing',
      `remoteKey (${attachment.remoteKey}) is not stored with sha256 (${attachment.sha256})`,
    );
  }
}

/** Throws `RefusalError` unless the stored form is valid and all of its files are stored intact. */
export async function validateSubmission(
  processTransaction: ProcessTransaction,
  content: FormContent,
  gps: GpsResult,
): Promise<void> {
  const { template, values, attachments } = content;
  const { schema, isGpsRequired } = template;
  if (isGpsRequired && isGpsDisabled(gps)) {
    throw new RefusalError(
      'gps_required',
      `templateId (${template.id}) has isGpsRequired, but location access is disabled`,
    );
  }
  const meters = listPreviousMeters(processTransaction.process, content);
  const [firstError] = validateForm(schema, values, { attachments, meters, isGpsRequired });
  if (firstError) {
    const code = firstError.code === 'signature_outdated' ? 'signature_outdated' : 'invalid_form';
    throw new RefusalError(code, `key (${firstError.key}) has error code (${firstError.code})`);
  }
  const formAttachments = [
    ...listFormPhotos(schema, values, attachments),
    ...listSignatureAttachments(content),
  ];
  await Promise.all(formAttachments.map((attachment) => assertFileStored(processTransaction, attachment)));
}
