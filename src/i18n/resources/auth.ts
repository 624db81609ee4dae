const en = {
  greeting: 'Welcome to Keyround',
  tagline: 'Handovers, inspections and rounds, with or without signal.',
  email: 'E-mail address',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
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
  invalidEmail: 'Geben Sie Ihre dienstliche E-Mail-Adresse ein.',
  missingPassword: 'Geben Sie Ihr Passwort ein.',
  errors: {
    invalid_credentials: 'E-Mail-Adresse oder Passwort ist falsch.',
    user_disabled: 'Ihr Konto ist deaktiviert. Wenden Sie sich an Ihren Admin.',
    too_many_attempts: 'Zu viele Versuche. Warten Sie einige Minuten.',
  },
};

export const auth = { en, de };
