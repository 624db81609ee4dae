import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { Profile } from '@/domain/commands/sessionCommands';
import type { Language } from '@/domain/primitives';
import { INVITATION_LIFETIME_DAYS } from '@/domain/signIn';

import { openOrganizationDatabase } from '../database/organizationDatabase';
import type { ServerConfig } from '../dependencies';
import type { AdminServices } from '../initializeAdmin';
import { enqueueMail, toMailAddress } from '../mail/mailOutbox';
import { createPasswordToken } from './passwordLinks';

/** The part of `Dependencies` that is available to a script, which has no secrets. */
export interface PasswordMailDependencies extends AdminServices {
  getConfig: () => Pick<ServerConfig, 'functionsOrigin'>;
}

type PasswordMailType = 'invitation' | 'reset';
type MailComposer = (profile: Profile, url: string) => { subject: string; paragraphs: string[] };

const HOUR_MS = 3_600_000;
const LIFETIMES_MS: Record<PasswordMailType, number> = {
  invitation: INVITATION_LIFETIME_DAYS * 24 * HOUR_MS,
  reset: HOUR_MS,
};

const COMPOSERS: Record<Language, Record<PasswordMailType, MailComposer>> = {
  en: {
    invitation: ({ user, organization }, url) => ({
      subject: `Your invitation to Keyround from ${organization.name}`,
      paragraphs: [
        `Hello ${user.name},`,
        `${organization.name} has invited you to Keyround, the app for handovers, inspections and rounds. Choose your password here:`,
        url,
        `Then open Keyround on your phone and sign in as ${user.email}.`,
        `The link works once and for ${INVITATION_LIFETIME_DAYS} days. After that, tap "Forgot password?" in the app to get a new one.`,
      ],
    }),
    reset: ({ user }, url) => ({
      subject: 'Reset your Keyround password',
      paragraphs: [
        `Hello ${user.name},`,
        'Choose a new password for Keyround here:',
        url,
        'The link works once and for one hour. If you did not ask for it, ignore this e-mail. Your password stays the same.',
      ],
    }),
  },
  de: {
    invitation: ({ user, organization }, url) => ({
      subject: `Ihre Einladung zu Keyround von ${organization.name}`,
      paragraphs: [
        `Guten Tag ${user.name},`,
        `${organization.name} hat Sie zu Keyround eingeladen, der App für Übergaben, Begehungen und Rundgänge. Legen Sie hier Ihr Passwort fest:`,
        url,
        `Öffnen Sie danach Keyround auf Ihrem Telefon und melden Sie sich mit ${user.email} an.`,
        `Der Link gilt einmal und für ${INVITATION_LIFETIME_DAYS} Tage. Danach erhalten Sie in der App über „Passwort vergessen?“ einen neuen.`,
      ],
    }),
    reset: ({ user }, url) => ({
      subject: 'Keyround-Passwort zurücksetzen',
      paragraphs: [
        `Guten Tag ${user.name},`,
        'hier können Sie ein neues Passwort für Keyround festlegen:',
        url,
        'Der Link gilt einmal und für eine Stunde. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail. Ihr Passwort bleibt unverändert.',
      ],
    }),
  },
};

/** Queues a mail to the user of `profile` with a link that sets their password. */
export function enqueuePasswordMail(
  { firestore, getConfig }: PasswordMailDependencies,
  transaction: Transaction,
  profile: Profile,
  type: PasswordMailType,
): void {
  const { user, organization } = profile;
  const token = createPasswordToken(firestore, transaction, user, LIFETIMES_MS[type]);
  const url = `${getConfig().functionsOrigin}/setPassword?token=${token}`;
  const { subject, paragraphs } = COMPOSERS[organization.language][type](profile, url);
  const database = openOrganizationDatabase(firestore, organization.id);
  enqueueMail({ database, organization, caller: user }, transaction, randomUUID(), {
    to: toMailAddress(user),
    subject,
    text: paragraphs.join('\n\n'),
  });
}
