import type { Attachment } from '@/domain/entities/attachment';
import type { Meter } from '@/domain/entities/meter';
import { getTemplateVersionId, type FormTemplate } from '@/domain/entities/template';
import { toFormValues, type FormValues } from '@/domain/forms/values';

import { readRequiredRow, readRows } from '../database/readRows';
import type { ProcessTransaction } from './processTransaction';

export interface FormContent {
  template: FormTemplate;
  values: FormValues;
  attachments: Attachment[];
  /** The meters of the process's unit, or of its property if it has no unit. */
  meters: Meter[];
}

export function readTemplate({ context, transaction, process }: ProcessTransaction): Promise<FormTemplate> {
  const versionId = getTemplateVersionId(process.templateId, process.templateVersion);
  return readRequiredRow(transaction, context.database.getCollection('templates').doc(versionId));
}

export async function readFormContent(processTransaction: ProcessTransaction): Promise<FormContent> {
  const { context, transaction, process } = processTransaction;
  const { getCollection } = context.database;
  const [template, fieldValues, attachments, meters] = await Promise.all([
    readTemplate(processTransaction),
    readRows(transaction, getCollection('fieldValues', process.id)),
    readRows(transaction, getCollection('attachments', process.id)),
    readRows(
      transaction,
      getCollection('meters')
        .where('propertyId', '==', process.propertyId)
        .where('unitId', '==', process.unitId),
    ),
  ]);
  return { template, values: toFormValues(fieldValues), attachments, meters };
}
