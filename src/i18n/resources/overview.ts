import { propertyLog } from './propertyLog';

const en = {
  title: 'Overview',
  offline: 'Offline: as of the last sync',
  counts: { review: 'To review', overdue: 'Overdue', defects: 'Open defects', vacant: 'Vacant units' },
  chart: {
    title: 'Completed work',
    caption: 'Forms submitted per week.',
    week: 'Week of {{date}}: {{total}}',
    incompleteWeek: 'Week of {{date}}: at least {{total}}',
    incomplete: 'This phone keeps only recent work. Weeks marked with + may have had more.',
  },
  review: {
    link: 'Approve several at once',
    selectAll: 'Select all without defects ({{count}})',
    select: 'Select {{name}}',
    approve: 'Approve ({{count}})',
    confirmTitle_one: 'Approve 1 report?',
    confirmTitle_other: 'Approve {{count}} reports?',
    confirmBody: 'An approved report can no longer be changed.',
    warningCount_one: '1 has a warning.',
    warningCount_other: '{{count}} have a warning.',
    approved_one: '1 report approved',
    approved_other: '{{count}} reports approved',
    blocker: {
      defects_one: '1 defect: review separately',
      defects_other: '{{count}} defects: review separately',
      outdated: 'Latest answers not on this phone yet',
      local_copy: 'Unsent answers: review separately',
    },
    location: { unavailable: 'No location', available: 'Approximate location' },
  },
  overdue: { emptyTitle: 'Nothing is overdue', emptyBody: 'Work that passes its due date appears here.' },
  vacant: {
    search: 'Address or unit',
    emptyTitle: 'No vacant units',
    emptyBody: 'A unit appears here when it is no longer marked as occupied.',
  },
  log: propertyLog.en,
};

const de: typeof en = {
  title: 'Übersicht',
  offline: 'Offline: letzter Stand',
  counts: { review: 'Zu prüfen', overdue: 'Überfällig', defects: 'Offene Mängel', vacant: 'Leerstand' },
  chart: {
    title: 'Erledigte Arbeit',
    caption: 'Eingereichte Formulare je Woche.',
    week: 'Woche ab {{date}}: {{total}}',
    incompleteWeek: 'Woche ab {{date}}: mindestens {{total}}',
    incomplete: 'Dieses Gerät speichert nur neuere Vorgänge. In Wochen mit + können es mehr gewesen sein.',
  },
  review: {
    link: 'Mehrere freigeben',
    selectAll: 'Alle ohne Mängel wählen ({{count}})',
    select: '{{name}} auswählen',
    approve: 'Freigeben ({{count}})',
    confirmTitle_one: '1 Protokoll freigeben?',
    confirmTitle_other: '{{count}} Protokolle freigeben?',
    confirmBody: 'Ein freigegebenes Protokoll lässt sich nicht mehr ändern.',
    warningCount_one: '1 hat einen Warnhinweis.',
    warningCount_other: '{{count}} haben einen Warnhinweis.',
    approved_one: '1 Protokoll freigegeben',
    approved_other: '{{count}} Protokolle freigegeben',
    blocker: {
      defects_one: '1 Mangel: einzeln prüfen',
      defects_other: '{{count}} Mängel: einzeln prüfen',
      outdated: 'Aktuelle Antworten fehlen noch',
      local_copy: 'Nicht gesendete Antworten: einzeln prüfen',
    },
    location: { unavailable: 'Kein Standort', available: 'Standort ungenau' },
  },
  overdue: {
    emptyTitle: 'Nichts ist überfällig',
    emptyBody: 'Vorgänge erscheinen hier, wenn ihr Termin verstrichen ist.',
  },
  vacant: {
    search: 'Adresse oder Einheit',
    emptyTitle: 'Kein Leerstand',
    emptyBody: 'Eine Einheit erscheint hier, sobald sie als leer geführt wird.',
  },
  log: propertyLog.de,
};

export const overview = { en, de };
