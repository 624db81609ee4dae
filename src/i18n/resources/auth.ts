const en = {
  greeting: 'Welcome to Keyround',
  tagline: 'Handovers, inspections and rounds, with or without signal.',
  email: 'E-mail address',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  signingIn: 'Signing in…',
  singleSignOn: 'Single sign-on',
  forgotPassword: 'Forgot password?',
  noAccount: 'No account yet? Ask your admin to invite you.',
  expired: {
    greeting: 'Sign in again',
    body: 'Your session has ended. Your work is safe on this phone and syncs once you sign in.',
  },
  unreachable: { title: 'No connection to the server', body: 'Check your signal and try again.' },
  reset: {
    title: 'Reset password',
    instructions: 'We will e-mail you a link to choose a new password.',
    send: 'Send link',
    sending: 'Sending…',
    sentTitle: 'Check your inbox',
    sentBody: 'If {{email}} has an account, a link is on its way. It works for one hour.',
    backToSignIn: 'Back to sign-in',
  },
  invalidEmail: 'Enter your work e-mail address.',
  missingPassword: 'Enter your password.',
  errors: {
    invalid_credentials: 'The e-mail address or password is wrong.',
    user_disabled: 'Your account is deactivated. Contact your admin.',
    too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
  },
};

const de: typeof en = {
  greeting: 'Willkommen bei Keyround',
  tagline: 'Übergaben, Begehungen und Rundgänge, auch ohne Empfang.',
  email: 'E-Mail-Adresse',
  password: 'Passwort',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  signIn: 'Anmelden',
  signingIn: 'Anmeldung läuft …',
  singleSignOn: 'Single Sign-on',
  forgotPassword: 'Passwort vergessen?',
  noAccount: 'Noch kein Konto? Ihr Admin lädt Sie ein.',
  expired: {
    greeting: 'Erneut anmelden',
    body: 'Ihre Sitzung ist abgelaufen. Ihre Arbeit bleibt auf diesem Gerät und wird nach der Anmeldung gesendet.',
  },
  unreachable: {
    title: 'Keine Verbindung zum Server',
    body: 'Prüfen Sie den Empfang und versuchen Sie es erneut.',
  },
  reset: {
    title: 'Neues Passwort',
    instructions: 'Wir senden Ihnen einen Link, mit dem Sie ein neues Passwort festlegen.',
    send: 'Link senden',
    sending: 'Wird gesendet …',
    sentTitle: 'Sehen Sie in Ihr Postfach',
    sentBody: 'Wenn es zu {{email}} ein Konto gibt, ist ein Link unterwegs. Er gilt eine Stunde.',
    backToSignIn: 'Zur Anmeldung',
  },
  invalidEmail: 'Geben Sie Ihre dienstliche E-Mail-Adresse ein.',
  missingPassword: 'Geben Sie Ihr Passwort ein.',
  errors: {
    invalid_credentials: 'E-Mail-Adresse oder Passwort ist falsch.',
    user_disabled: 'Ihr Konto ist deaktiviert. Wenden Sie sich an Ihren Admin.',
    too_many_attempts: 'Zu viele Versuche. Warten Sie einige Minuten.',
  },
};

export const auth = { en, de };
