import { toCalendarDate } from '@/domain/calendarDate';
import type { Attachment } from '@/domain/entities/attachment';
import { computeContentHash } from '@/domain/forms/contentHash';
import type { FormSchema } from '@/domain/forms/schema';
import type { FormValues } from '@/domain/forms/values';
import type { Language } from '@/domain/primitives';
import type { Process } from '@/domain/processes/process';
import type { StarterId } from '@/domain/templates/starters';
import { createLocalize } from '@/domain/templates/starters/localize';

import { TEST_LOGINS } from '../testLogins';
import { readSampleImage } from './sampleImages';
import { createBuildingAcceptanceSample, createBuildingProgressSample } from './samples/constructionSamples';
import { createHandoverSample, createVacantFlatSample, createWorkSlipSample } from './samples/flatSamples';
import {
  createPropertyInspectionSample,
  createSafetyCheckSample,
  createWinterServiceSample,
} from './samples/propertySamples';
import type { SampleAnswers, SampleContext } from './samples/sample';
import type { SeededOrganization } from './seedOrganization';
import { seedAnswers, seedAttachment } from './seedProcess';

const SAMPLE_FACTORIES: Record<StarterId, (context: SampleContext) => SampleAnswers> = {
  handover: createHandoverSample,
  vacantFlat: createVacantFlatSample,
  propertyInspection: createPropertyInspectionSample,
  buildingAcceptance: createBuildingAcceptanceSample,
  buildingProgress: createBuildingProgressSample,
  safetyCheck: createSafetyCheckSample,
  winterService: createWinterServiceSample,
  workSlip: createWorkSlipSample,
};

/** Returns a complete, valid set of answers to `getStarterTemplate(starterId, language)`. */
export function createSampleAnswers(
  starterId: StarterId,
  language: Language,
  overrides: Partial<Omit<SampleContext, 'localize'>> = {},
): SampleAnswers {
  return SAMPLE_FACTORIES[starterId]({
    localize: createLocalize(language),
    date: toCalendarDate(Date.now()),
    staffName: TEST_LOGINS.worker.name,
    contactName: 'Greta Lindqvist',
    serialSuffix: '1103',
    ...overrides,
  });
}

/** Stores the answers, photos and signatures of `sample`, and returns what it stored. */
export async function seedSampleAnswers(
  seeded: SeededOrganization,
  process: Process,
  schema: FormSchema,
  sample: SampleAnswers,
): Promise<{ values: FormValues; attachments: Attachment[] }> {
  const values = { ...sample.values };
  const photos = await Promise.all(
    sample.photos.map(({ imageName, ...fields }) =>
      seedAttachment(seeded, process, readSampleImage(imageName), fields),
    ),
  );
  const contentHash = computeContentHash(schema, values, photos);
  const signedAt = process.submittedAt ?? process.updatedAt;
  const signatures = await Promise.all(
    sample.signatures.map(async ({ fieldKey, imageName, signerName, signerRole }) => {
      const attachment = await seedAttachment(seeded, process, readSampleImage(imageName), {
        kind: 'signature',
        fieldKey,
        signerName,
      });
      values[fieldKey] = {
        outcome: 'signed',
        signerName,
        signerRole,
        signedAt,
        attachmentId: attachment.id,
        contentHash,
      };
      return attachment;
    }),
  );
  await seedAnswers(seeded, process, values);
  return { values, attachments: [...photos, ...signatures] };
}
