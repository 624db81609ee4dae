import type { Profile } from '@/domain/commands/sessionCommands';
import type { Language } from '@/domain/primitives';
import { html, type Html } from '@/domain/reports/html';

import { renderPage } from './pageLayout';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, type PasswordErrorCode } from './passwordPolicy';

const en = {
  title: 'Choose your password',
  email: 'E-mail address',
  password: 'New password',
  hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  confirmation: 'Repeat the password',
  save: 'Save password',
  errors: {
    too_short: `The password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
    too_long: `The password can have up to ${MAX_PASSWORD_LENGTH} characters.`,
    mismatch: 'The two passwords differ. Enter them again.',
    unexpected: 'Something went wrong. Please try again.',
  },
  saved: { title: 'Your password is saved', body: 'Open Keyround on your phone and sign in with it.' },
  expired: {
    title: 'This link no longer works',
    body: 'It has expired or was already used. Tap “Forgot password?” in the app to get a new one.',
  },
  openApp: 'Open Keyround',
};

const de: typeof en = {
  title: 'Passwort festlegen',
  email: 'E-Mail-Adresse',
  password: 'Neues Passwort',
  hint: `Mindestens ${MIN_PASSWORD_LENGTH} Zeichen.`,
  confirmation: 'Passwort wiederholen',
  save: 'Passwort speichern',
  errors: {
    too_short: `Das Passwort braucht mindestens ${MIN_PASSWORD_LENGTH} Zeichen.`,
    too_long: `Das Passwort darf höchstens ${MAX_PASSWORD_LENGTH} Zeichen haben.`,
    mismatch: 'Die beiden Passwörter stimmen nicht überein. Geben Sie sie erneut ein.',
    unexpected: 'Etwas ist schiefgelaufen. Bitte versuchen Sie es erneut.',
  },
  saved: {
    title: 'Ihr Passwort ist gespeichert',
    body: 'Öffnen Sie Keyround auf Ihrem Telefon und melden Sie sich damit an.',
  },
  expired: {
    title: 'Dieser Link gilt nicht mehr',
    body: 'Er ist abgelaufen oder wurde schon verwendet. Über „Passwort vergessen?“ in der App erhalten Sie einen neuen.',
  },
  openApp: 'Keyround öffnen',
};

const PASSWORD_PAGE_TEXTS: Record<Language, typeof en> = { en, de };

function renderPasswordInput(name: string, label: string): Html {
  return html`<label>
    ${label}
    <input
      name="${name}"
      type="password"
      autocomplete="new-password"
      aria-describedby="hint"
      required
      minlength="${MIN_PASSWORD_LENGTH}"
    />
  </label>`;
}

/** The form posts to its own URL, which contains the token. */
export function renderPasswordForm(
  { user, organization }: Profile,
  errorCode?: PasswordErrorCode | 'unexpected',
): string {
  const texts = PASSWORD_PAGE_TEXTS[organization.language];
  const form = html`<form method="post">
    ${errorCode && html`<p role="alert">${texts.errors[errorCode]}</p>`}
    <label>
      ${texts.email}
      <input type="email" autocomplete="username" readonly value="${user.email}" />
    </label>
    ${renderPasswordInput('password', texts.password)}
    <p id="hint">${texts.hint}</p>
    ${renderPasswordInput('confirmation', texts.confirmation)}
    <button>${texts.save}</button>
  </form>`;
  return renderPage(organization.language, texts.title, form);
}

export function renderResultPage(language: Language, result: 'saved' | 'expired'): string {
  const texts = PASSWORD_PAGE_TEXTS[language];
  const { title, body } = texts[result];
  return renderPage(
    language,
    title,
    html`<p>${body}</p>
      <a href="keyround://">${texts.openApp}</a>`,
  );
}
