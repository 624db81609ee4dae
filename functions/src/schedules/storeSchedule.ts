import { addDays, toCalendarDateIn } from '@/domain/calendarDate';
import type { Frequency, Schedule, ScheduleSettings } from '@/domain/entities/schedule';
import type { Language } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';

import { runOnce, type CommandContext } from '../commands/commandContext';
import { readRequiredRow } from '../database/readRows';
import { enqueueMail } from '../mail/mailOutbox';
import { generateProcesses } from './generateProcesses';
import { readLatestTemplate } from './prepareDate';
import { getRevisionRef } from './scheduleRevisions';

interface MailFields {
  actorName: string;
  title: string;
  siteCount: number;
  frequency: Frequency;
}

const MAIL_COMPOSERS: Record<Language, (fields: MailFields) => { subject: string; text: string }> = {
  en({ actorName, title, siteCount, frequency }) {
    const interval = {
      daily: 'daily',
      weekly: 'weekly',
      monthly: 'monthly',
      yearly: 'yearly',
      on_demand: 'on demand',
    }[frequency];
    return {
      subject: `New schedule: ${title}`,
      text: `${actorName} assigned you the schedule "${title}".\n\nRepeats: ${interval}\nProperties: ${siteCount}\n\nYou find each round under Tasks in Keyround.`,
    };
  },
  de({ actorName, title, siteCount, frequency }) {
    const interval = {
      daily: 'täglich',
      weekly: 'wöchentlich',
      monthly: 'monatlich',
      yearly: 'jährlich',
      on_demand: 'bei Bedarf',
    }[frequency];
    return {
      subject: `Neuer Plan: ${title}`,
      text: `${actorName} hat Ihnen den Plan „${title}“ zugewiesen.\n\nWiederholung: ${interval}\nObjekte: ${siteCount}\n\nJeden Rundgang finden Sie in Keyround unter Aufgaben.`,
    };
  },
};

/** Stores the next revision, and applies it to the dates after today; a new schedule includes today. */
export async function storeSchedule(
  context: CommandContext,
  scheduleId: string,
  settings: ScheduleSettings,
): Promise<void> {
  const { database, caller, organization } = context;
  const today = toCalendarDateIn(organization.timeZone, Date.now());
  // Dates that have passed belong to the previous settings.
  await generateProcesses(context, scheduleId, today);

  await runOnce(context, async (transaction) => {
    const scheduleRef = database.getCollection('schedules').doc(scheduleId);
    const previous = (await transaction.get(scheduleRef)).data();
    if (previous?.deleted) throw new RefusalError('not_found', `scheduleId (${scheduleId}) is deleted`);
    if (previous && previous.templateId !== settings.templateId) {
      throw new RefusalError('invalid_input', `templateId (${previous.templateId}) cannot be changed`);
    }
    const schedule: Schedule = {
      ...settings,
      id: scheduleId,
      revision: (previous?.revision ?? 0) + 1,
      generatedThroughDate: previous ? today : addDays(today, -1),
      updatedBy: caller.id,
      deleted: false,
    };
    const [template, assignee] = await Promise.all([
      readLatestTemplate({ context, transaction, schedule }),
      readRequiredRow(transaction, database.getCollection('users').doc(settings.assigneeId)),
      ...settings.propertyIds.map((id) =>
        readRequiredRow(transaction, database.getCollection('properties').doc(id)),
      ),
    ]);

    if (assignee.id !== previous?.assigneeId) {
      if (!assignee.active)
        throw new RefusalError('assignee_inactive', `assigneeId (${assignee.id}) is not active`);
      const mailFields = {
        actorName: caller.name,
        title: template.title,
        siteCount: settings.propertyIds.length,
        frequency: settings.frequency,
      };
      const mail = {
        to: { name: assignee.name, address: assignee.email },
        ...MAIL_COMPOSERS[organization.language](mailFields),
      };
      if (assignee.id !== caller.id) enqueueMail(context, transaction, context.opId, mail);
    }
    transaction.set(scheduleRef, schedule);
    transaction.create(getRevisionRef(database, scheduleId, schedule.revision), schedule);
    return null;
  });
  await generateProcesses(context, scheduleId);
}
