import dayjs from 'dayjs';

import { addDays, toCalendarDate } from '@/domain/calendarDate';
import type { Meter } from '@/domain/entities/meter';
import type { FormTemplate } from '@/domain/entities/template';
import { meterReadingSchema, parseValue, type FormValues } from '@/domain/forms/values';
import type { Process } from '@/domain/processes/process';

import { getMeterId } from '../../../functions/src/processes/prepareMeterReadings';
import { readSampleImage } from '../sampleImages';
import { createSampleAnswers, seedSampleAnswers } from '../sampleAnswers';
import type { SampleAnswers } from '../samples/sample';
import { seedMessages } from '../seedMessages';
import { seedRows, type SeededOrganization } from '../seedOrganization';
import { seedProcess } from '../seedProcess';
import { getUnitId, type Portfolio } from './portfolio';
import type { MessagePlan, ProcessPlan } from './processPlans';

const MESSAGE_INTERVAL_MS = 13 * 60_000;

async function seedThread(seeded: SeededOrganization, process: Process, plans: MessagePlan[]): Promise<void> {
  const messageSeeds = plans.map(({ author, body, imageName }, index) => ({
    authorId: seeded.users[author].id,
    body,
    createdAt: (process.startedAt ?? process.createdAt) + (index + 1) * MESSAGE_INTERVAL_MS,
    photos: imageName ? [readSampleImage(imageName)] : [],
  }));
  await seedMessages(seeded, process, messageSeeds);
}

function listMeters(process: Process, values: FormValues): Meter[] {
  const { id: processId, propertyId, unitId } = process;
  const source = { processId, propertyId, unitId, readAt: process.submittedAt ?? process.updatedAt };
  return Object.values(values)
    .flatMap((value) => parseValue(meterReadingSchema, value) ?? [])
    .map(({ meterType, serialNumber, reading }) => ({
      ...source,
      id: getMeterId(process, { meterType, serialNumber }),
      meterType,
      serialNumber,
      reading: Number(reading),
      deleted: false,
    }));
}

/** Returns the first half of the answers, without photos and signatures. */
function truncateSample({ values }: SampleAnswers): SampleAnswers {
  const entries = Object.entries(values);
  return { values: Object.fromEntries(entries.slice(0, entries.length / 2)), photos: [], signatures: [] };
}

/** Seeds a process with the answers, meters and thread that belong to its status. */
export async function seedPlannedProcess(
  seeded: SeededOrganization,
  { units, contacts }: Portfolio,
  template: FormTemplate,
  plan: ProcessPlan,
): Promise<Process> {
  const { templateId, status, propertyId, dueDayOffset, returnComment, messages } = plan;
  const assignee = seeded.users[plan.assignee];
  const unitId = plan.unitNumber ? getUnitId(propertyId, plan.unitNumber) : null;
  const processContacts = contacts.filter(
    (contact) => contact.id === plan.partnerId || (unitId !== null && contact.unitId === unitId),
  );
  // At the latest yesterday, so that no event lies in the future at any time of day.
  const createdAt = dayjs().add(Math.min(dueDayOffset, -1), 'day').hour(8).startOf('hour').valueOf();
  const process = await seedProcess(seeded, {
    template,
    status,
    propertyId,
    unitId,
    returnComment,
    createdAt,
    assigneeId: status === 'draft' ? null : assignee.id,
    dueDate: addDays(toCalendarDate(Date.now()), dueDayOffset),
    contactIds: processContacts.map(({ id }) => id),
  });
  if (messages) await seedThread(seeded, process, messages);
  if (process.startedAt === null || templateId === 'smokeAlarms') return process;

  const sample = createSampleAnswers(templateId, seeded.organization.language, {
    date: toCalendarDate(process.startedAt),
    staffName: assignee.name,
    contactName: processContacts[0]?.name ?? '',
    serialSuffix: String(1101 + units.findIndex(({ id }) => id === unitId)),
  });
  const answers =
    status === 'in_progress'
      ? truncateSample(sample)
      : { ...sample, values: { ...sample.values, ...plan.values } };
  const { values } = await seedSampleAnswers(seeded, process, template.schema, answers);
  if (status === 'approved') await seedRows(seeded, 'meters', listMeters(process, values));
  return process;
}
