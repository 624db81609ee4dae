import type { Attachment } from '@/domain/entities/attachment';
import { listFormPhotos, listSignedFields } from '@/domain/forms/formAttachments';
import { isGpsDisabled, type GpsResult } from '@/domain/forms/gps';
import { validateForm } from '@/domain/forms/validateForm';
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
  const { template, values, attachments, meters } = content;
  const { schema, isGpsRequired } = template;
  if (isGpsRequired && isGpsDisabled(gps)) {
    throw new RefusalError('gps_required', `Template (${template.id}) requires location access`);
  }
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
