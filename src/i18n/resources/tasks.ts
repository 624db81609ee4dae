const en = {
  search: 'Address or form',
  views: { mine: 'Mine', review: 'To review', all: 'All' },
  groups: {
    local_copy: 'Kept on this phone',
    due_today: 'Due today',
    overdue: 'Overdue',
    upcoming: 'Upcoming',
    submitted: 'Waiting for review',
    closed: 'Closed',
  },
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  filters: {
    kind: 'Kind',
    status: 'Status',
    property: 'Property',
    anyProperty: 'All properties',
    showResults_one: 'Show 1 task',
    showResults_other: 'Show {{count}} tasks',
  },
  empty: {
    mine: { title: 'No tasks assigned.', body: 'New work appears here as soon as it is assigned to you.' },
    review: { title: 'Nothing to review', body: 'Submitted forms wait here for your approval.' },
    all: { title: 'No processes yet', body: 'Choose a form and a property, and assign the first one.' },
  },
};

const de: typeof en = {
  search: 'Adresse oder Formular',
  views: { mine: 'Meine', review: 'Prüfen', all: 'Alle' },
  groups: {
    local_copy: 'Auf diesem Gerät behalten',
    due_today: 'Heute fällig',
    overdue: 'Überfällig',
    upcoming: 'Anstehend',
    submitted: 'Wartet auf Prüfung',
    closed: 'Abgeschlossen',
  },
  today: 'Heute',
  tomorrow: 'Morgen',
  yesterday: 'Gestern',
  filters: {
    kind: 'Art',
    status: 'Status',
    property: 'Objekt',
    anyProperty: 'Alle Objekte',
    showResults_one: '1 anzeigen',
    showResults_other: '{{count}} anzeigen',
  },
  empty: {
    mine: {
      title: 'Keine Aufgaben zugewiesen.',
      body: 'Neue Aufgaben erscheinen hier, sobald sie Ihnen zugewiesen werden.',
    },
    review: { title: 'Nichts zu prüfen', body: 'Eingereichte Formulare warten hier auf Ihre Freigabe.' },
    all: {
      title: 'Noch keine Vorgänge',
      body: 'Wählen Sie ein Formular und ein Objekt und weisen Sie den ersten zu.',
    },
  },
};

export const tasks = { en, de };
