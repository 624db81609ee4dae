import { reportPdf } from './reportPdf';

const en = {
  title: 'Report',
  number: 'Report no. {{number}}',
  share: 'Share',
  marked: 'The PDF is marked “{{mark}}”.',
  card: {
    view: 'View PDF',
    approved: 'The approved record, with photos and signatures.',
  },
  caveat: {
    unapproved: {
      title: 'Not yet approved',
      body: 'This report is provisional. Its content may still change.',
    },
    cancelled: {
      title: 'Cancelled',
      body: 'This process was cancelled. The report is not an approved record.',
    },
    local_copy: {
      title: 'Local copy',
      body: 'This copy contains answers that exist only on the exporting device. It is not an approved record.',
    },
    outdated: {
      title: 'Not the final version',
      body: 'The approved answers were not yet downloaded, so this copy may differ from the approved record.',
    },
  },
  progress: {
    title: 'Preparing the report',
    refreshing: 'Checking for the latest entries',
    images: 'Adding image {{number}} of {{total}}',
    printing: 'Laying out the pages',
  },
  failed: {
    title: 'The report could not be created',
    body: 'Your answers are safe. Check that this phone has free storage, then try again.',
  },
  previewFailed: {
    title: 'No preview available',
    body: 'The PDF is ready. Share it to open it in another app.',
  },
  warnings: {
    title: 'Not everything is on this phone',
    missingImages_one: 'The report shows a placeholder for one photo or signature.',
    missingImages_other: 'The report shows placeholders for {{count}} photos or signatures.',
    timeEntries: 'Time entries of colleagues may be missing.',
    outdated: 'The latest answers may be missing.',
    reload: 'Download now',
  },
  send: {
    action: 'Send report',
    shortAction: 'Send report',
    body: 'Each person gets their own e-mail with the PDF. Replies go to you.',
    offline: 'You are offline. The report is sent as soon as you have signal.',
    noAddress: 'No e-mail address: {{names}}',
    submit_zero: 'Choose who gets it',
    submit_one: 'Send to 1 contact',
    submit_other: 'Send to {{count}} contacts',
    queued: 'The report is on its way to {{names}}.',
    queuedOffline: 'The report will be sent to {{names}} when you have signal.',
    noRecipients: {
      title: 'No recipients',
      noContacts: 'This process has no contacts. A manager can add them, or you can share the PDF yourself.',
      noAddresses:
        'No contact of this process has an e-mail address. Add one under Contacts, or share the PDF yourself.',
      action: 'Share PDF',
    },
  },
  pdf: reportPdf.en,
};

const de: typeof en = {
  title: 'Protokoll',
  number: 'Protokoll-Nr. {{number}}',
  share: 'Teilen',
  marked: 'Das PDF trägt den Vermerk „{{mark}}“.',
  card: {
    view: 'Ansehen',
    approved: 'Die freigegebene Fassung mit Fotos und Unterschriften.',
  },
  caveat: {
    unapproved: {
      title: 'Noch nicht freigegeben',
      body: 'Dieses Protokoll ist vorläufig. Sein Inhalt kann sich noch ändern.',
    },
    cancelled: {
      title: 'Storniert',
      body: 'Dieser Vorgang wurde storniert. Das Protokoll ist nicht freigegeben.',
    },
    local_copy: {
      title: 'Lokale Kopie',
      body: 'Diese Kopie enthält Antworten, die nur auf dem exportierenden Gerät vorliegen. Sie ist nicht freigegeben.',
    },
    outdated: {
      title: 'Nicht die endgültige Fassung',
      body: 'Die freigegebenen Antworten waren noch nicht geladen. Diese Kopie kann vom freigegebenen Protokoll abweichen.',
    },
  },
  progress: {
    title: 'Protokoll wird erstellt',
    refreshing: 'Aktueller Stand wird geladen',
    images: 'Bild {{number}} von {{total}} wird eingefügt',
    printing: 'Seiten werden gesetzt',
  },
  failed: {
    title: 'Das Protokoll ließ sich nicht erstellen',
    body: 'Ihre Antworten sind sicher. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  },
  previewFailed: {
    title: 'Keine Vorschau verfügbar',
    body: 'Das PDF ist fertig. Teilen Sie es, um es in einer anderen App zu öffnen.',
  },
  warnings: {
    title: 'Nicht alles ist auf diesem Gerät',
    missingImages_one: 'Ein Foto oder eine Unterschrift erscheint nur als Platzhalter.',
    missingImages_other: '{{count}} Fotos oder Unterschriften erscheinen nur als Platzhalter.',
    timeEntries: 'Zeiten anderer Teammitglieder können fehlen.',
    outdated: 'Die neuesten Antworten können fehlen.',
    reload: 'Jetzt laden',
  },
  send: {
    action: 'Protokoll senden',
    shortAction: 'Senden',
    body: 'Jede Person erhält eine eigene E-Mail mit dem PDF. Antworten gehen an Sie.',
    offline: 'Sie sind offline. Das Protokoll wird gesendet, sobald Sie Empfang haben.',
    noAddress: 'Ohne E-Mail-Adresse: {{names}}',
    submit_zero: 'Empfänger wählen',
    submit_one: 'An 1 Kontakt senden',
    submit_other: 'An {{count}} Kontakte senden',
    queued: 'Das Protokoll ist unterwegs an {{names}}.',
    queuedOffline: 'Das Protokoll geht an {{names}}, sobald Sie Empfang haben.',
    noRecipients: {
      title: 'Keine Empfänger',
      noContacts:
        'Dieser Vorgang hat keine Kontakte. Die Verwaltung kann welche hinzufügen, oder Sie teilen das PDF selbst.',
      noAddresses:
        'Kein Kontakt dieses Vorgangs hat eine E-Mail-Adresse. Ergänzen Sie eine unter Kontakte oder teilen Sie das PDF selbst.',
      action: 'PDF teilen',
    },
  },
  pdf: reportPdf.de,
};

export const reports = { en, de };
