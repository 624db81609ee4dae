import type { Transaction } from 'firebase-admin/firestore';

import type { Frequency, Schedule } from '@/domain/entities/schedule';
import type { User } from '@/domain/entities/user';
import type { Language } from '@/domain/primitives';

import type { CommandContext } from '../commands/commandContext';
import { enqueueMail, toMailAddress, type MailContent } from '../mail/mailOutbox';

interface MailFields {
  actorName: string;
  title: string;
  siteCount: number;
  frequencyLabel: string;
}

const FREQUENCY_LABELS: Record<Frequency, Record<Language, string>> = {
  daily: { en: 'daily', de: 'täglich' },
  weekly: { en: 'weekly', de: 'wöchentlich' },
  monthly: { en: 'monthly', de: 'monatlich' },
  yearly: { en: 'yearly', de: 'jährlich' },
  on_demand: { en: 'on demand', de: 'bei Bedarf' },
};

const COMPOSERS: Record<Language, (fields: MailFields) => MailContent> = {
  en: ({ actorName, title, siteCount, frequencyLabel }) => ({
    subject: `New schedule: ${title}`,
    text: `${actorName} assigned you the schedule "${title}".\n\nRepeats: ${frequencyLabel}\nProperties: ${siteCount}\n\nYou find each round under Tasks in Keyround.`,
  }),
  de: ({ actorName, title, siteCount, frequencyLabel }) => ({
    subject: `Neuer Plan: ${title}`,
    text: `${actorName} hat Ihnen den Plan „${title}“ zugewiesen.\n\nWiederholung: ${frequencyLabel}\nObjekte: ${siteCount}\n\nJeden Rundgang finden Sie in Keyround unter Aufgaben.`,
  }),
};

/** Notifies `assignee` of `schedule`, unless they are the caller. `title` is that of its template. */
export function enqueueScheduleMail(
  context: CommandContext,
  transaction: Transaction,
  { schedule, title, assignee }: { schedule: Schedule; title: string; assignee: User },
): void {
  const { caller, organization, opId } = context;
  if (assignee.id === caller.id) return;
  const content = COMPOSERS[organization.language]({
    actorName: caller.name,
    title,
    siteCount: schedule.propertyIds.length,
    frequencyLabel: FREQUENCY_LABELS[schedule.frequency][organization.language],
  });
  enqueueMail(context, transaction, opId, {
    to: toMailAddress(assignee),
    replyTo: toMailAddress(caller),
    ...content,
  });
}
