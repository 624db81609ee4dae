const en = {
  profile: {
    edit: 'Edit profile',
    name: 'Name',
    nameHint: 'Colleagues see this name, and it is printed in reports.',
    email: 'E-mail',
    phone: 'Phone',
    invalidPhone: 'Enter a phone number, such as +49 30 23125 101.',
  },
  sync: {
    title: 'Sync',
    pending: 'Pending changes',
    failed: 'Need your attention',
    localCopies: 'Local copies',
    lastSync: 'Last sync',
    never: 'Not yet',
    showChanges: 'Show changes',
    syncNow: 'Sync now',
    complete: 'Everything is up to date.',
    incomplete: 'Some changes could not be sent. They stay on this phone.',
  },
  administration: {
    title: 'Administration',
    templates: { title: 'Templates', body: 'Build and publish forms' },
    users: { title: 'Users', body: 'Invite colleagues and set roles' },
    import: { title: 'Import', body: 'Properties and units from CSV' },
  },
  display: {
    title: 'Display',
    language: 'Language',
    systemLanguage: 'System language',
    appearance: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  about: { title: 'About', organization: 'Organization', version: 'App version' },
  signOut: {
    action: 'Sign out',
    synced: {
      title: 'Sign out?',
      body: 'Your work is on the server and will be removed from this phone. Signing in again needs a connection.',
    },
    unsynced: {
      title: 'You have unsent changes',
      body: 'They stay on this phone, and nobody receives them until you sign in here again.',
    },
  },
};

const de: typeof en = {
  profile: {
    edit: 'Profil bearbeiten',
    name: 'Name',
    nameHint: 'Ihr Team sieht diesen Namen, und er steht in Protokollen.',
    email: 'E-Mail',
    phone: 'Telefon',
    invalidPhone: 'Geben Sie eine Telefonnummer ein, etwa +49 30 23125 101.',
  },
  sync: {
    title: 'Abgleich',
    pending: 'Ausstehend',
    failed: 'Davon mit Fehler',
    localCopies: 'Lokale Kopien',
    lastSync: 'Letzter Abgleich',
    never: 'Noch nie',
    showChanges: 'Änderungen anzeigen',
    syncNow: 'Jetzt abgleichen',
    complete: 'Alles ist auf dem neuesten Stand.',
    incomplete: 'Einige Änderungen ließen sich nicht senden. Sie bleiben auf diesem Gerät.',
  },
  administration: {
    title: 'Administration',
    templates: { title: 'Vorlagen', body: 'Formulare erstellen und veröffentlichen' },
    users: { title: 'Benutzer', body: 'Team einladen und Rollen vergeben' },
    import: { title: 'Import', body: 'Objekte und Einheiten aus CSV' },
  },
  display: {
    title: 'Anzeige',
    language: 'Sprache',
    systemLanguage: 'Systemsprache',
    appearance: 'Erscheinungsbild',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  about: { title: 'Info', organization: 'Organisation', version: 'App-Version' },
  signOut: {
    action: 'Abmelden',
    synced: {
      title: 'Abmelden?',
      body: 'Ihre Arbeit liegt auf dem Server und wird von diesem Gerät entfernt. Zum Anmelden brauchen Sie eine Verbindung.',
    },
    unsynced: {
      title: 'Nicht alles ist gesendet',
      body: 'Ihre Änderungen bleiben auf diesem Gerät. Niemand erhält sie, bis Sie sich hier wieder anmelden.',
    },
  },
};

export const settings = { en, de };
