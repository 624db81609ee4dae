const en = {
  title: 'Contacts',
  search: 'Search contacts',
  addContact: 'Add contact',
  newContact: 'New contact',
  editContact: 'Edit contact',
  saved: 'Contact saved',
  showAll: 'Show all {{contactCount, number}} contacts',
  linkedTo: 'Linked to',
  noProperty: 'No particular property',
  noPhoneOrEmail: 'This contact has no phone number or e-mail address yet.',
  empty: {
    title: 'No contacts yet',
    body: 'Add tenants, contractors and owners to reach them with one tap.',
  },
  fields: { name: 'Name', kind: 'Type of contact', phone: 'Phone', email: 'E-mail' },
  errors: {
    phone: 'Enter one phone number, such as +49\u00a030\u00a0123456.',
    email: 'Enter an e-mail address, such as name@example.com.',
  },
};

const de: typeof en = {
  title: 'Kontakte',
  search: 'Kontakte suchen',
  addContact: 'Kontakt anlegen',
  newContact: 'Neuer Kontakt',
  editContact: 'Kontakt bearbeiten',
  saved: 'Kontakt gespeichert',
  showAll: 'Alle {{contactCount, number}} Kontakte anzeigen',
  linkedTo: 'Zuordnung',
  noProperty: 'Kein bestimmtes',
  noPhoneOrEmail: 'Für diesen Kontakt ist noch keine Telefonnummer oder E-Mail-Adresse hinterlegt.',
  empty: {
    title: 'Noch keine Kontakte',
    body: 'Legen Sie Mietparteien, Fachbetriebe und Eigentümer an, um sie direkt anzurufen oder anzuschreiben.',
  },
  fields: { name: 'Name', kind: 'Art des Kontakts', phone: 'Telefon', email: 'E-Mail' },
  errors: {
    phone: 'Geben Sie eine Telefonnummer ein, etwa +49\u00a030\u00a0123456.',
    email: 'Geben Sie eine E-Mail-Adresse ein, etwa name@example.com.',
  },
};

export const contacts = { en, de };
