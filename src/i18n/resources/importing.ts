import { properties } from './properties';

const en = {
  title: 'Import properties',
  steps: { file: 'Step 1 of 3 · File', mapping: 'Step 2 of 3 · Columns', preview: 'Step 3 of 3 · Preview' },
  offline: 'You are offline. The preview and the import need a connection.',
  rowCount_one: '{{count, number}} row',
  rowCount_other: '{{count, number}} rows',
  line: 'Line {{lineNumber}}',
  upToDate: 'Everything is up to date',
  kinds: { property: 'Properties', unit: 'Units', tenant: 'Tenants' },
  counts: {
    new: '{{count, number}} new',
    changed: '{{count, number}} changed',
    unchanged: '{{count, number}} unchanged',
    ambiguous: '{{count, number}} skipped',
  },
  fields: {
    ...properties.en.fields,
    street: 'Street',
    houseNumber: 'House number',
    houseNumberSuffix: 'House number suffix',
    vacant: 'Vacant',
    tenantName: 'Tenant name',
    tenantFirstName: 'First name',
    tenantPhone: 'Phone',
    tenantEmail: 'E-mail',
  },
  file: {
    choose: 'Choose a CSV file',
    title: 'One row per unit or property',
    body: 'Save the list from your spreadsheet or property management software as CSV, with up to {{maxRowCount, number}} rows and {{maxMegabytes}}\u00a0MB.',
    columns: {
      property: 'Street, postcode and city. Name, number and coordinates are optional.',
      unit: 'Optional: name or number, floor, area and occupancy.',
      tenant: 'Optional: name, phone and e-mail.',
    },
    safeTitle: 'Safe to repeat',
    safeBody:
      'You see every change before it is made. Existing records are updated, never duplicated or deleted.',
    refused: '{{fileName}} cannot be imported',
  },
  fileErrors: {
    too_large:
      'The file is larger than {{maxMegabytes}}\u00a0MB. Split it and import the parts one after another.',
    too_many_rows:
      'The file has more than {{maxRowCount, number}} rows. Split it and import the parts one after another.',
    too_many_columns:
      'The file has more than {{maxColumnCount, number}} columns. Remove those that you do not need.',
    workbook:
      'This is a workbook, not a CSV file. Open it in your spreadsheet app and save it as “CSV UTF-8”.',
    not_text: 'The file cannot be read as text. Save your list as “CSV UTF-8” and choose that file.',
    no_rows: 'The file has no rows with data.',
    invalid_quotes:
      'Line {{lineNumber}} has a quotation mark that is not closed at the end of its cell. Correct it and choose the file again.',
  },
  mapping: {
    discardFile: 'Choose another file',
    unnamedColumn: 'Column {{columnNumber}}',
    noColumn: 'No column',
    chooseColumn: 'Choose the column that holds this.',
    missingFields: {
      street: 'Choose the column for the street.',
      postcode: 'Choose the column for the postcode.',
      city: 'Choose the column for the city, or enter a default city.',
    },
    defaultCity: 'Default city',
    defaultCityHint: 'Used for rows without a city.',
    hints: {
      property: 'Check the columns. Below each one are values from your file.',
      unit: 'Imported from rows with a unit name or number.',
      tenant: 'Each tenant becomes a contact of their unit.',
    },
    moreFields: { property: 'More property fields', unit: 'More unit fields', tenant: 'More tenant fields' },
    confirm: 'Show preview',
  },
  preview: {
    groups: {
      rejected: 'Rejected ({{rowCount, number}})',
      warning: 'Warnings ({{rowCount, number}})',
      changed: 'Changed ({{rowCount, number}})',
      new: 'New ({{rowCount, number}})',
      unchanged: 'Unchanged ({{rowCount, number}})',
    },
    groupHints: {
      rejected: 'These rows are left out. You can correct them and import the file again later.',
      warning: 'These rows are imported. A value that cannot be used is left out.',
      changed: 'These rows replace stored values. Nothing is deleted.',
      new: 'These rows add records.',
      unchanged: 'These rows match what is already stored.',
    },
    newKinds: { property: 'New property', unit: 'New unit', tenant: 'New tenant' },
    emptyValue: 'empty',
    noRowAccepted: 'No row can be imported with these columns.',
    checkColumns: 'Check the columns',
    confirm_one: 'Import {{count, number}} row',
    confirm_other: 'Import {{count, number}} rows',
    finish: 'Finish',
  },
  diagnostics: {
    missing_value: '“{{field}}” is empty.',
    invalid_value: '{{field}}: “{{value}}” is not a valid value.',
    ambiguous_number:
      '{{field}}: “{{value}}” could have a decimal or a thousands separator. Save the column with two decimals.',
    conflicting_value:
      '{{field}}: “{{value}}” differs from line {{firstLineNumber}}, which describes the same record.',
    ambiguous_match:
      'Several records match “{{value}}”. Give each its own number, in the file and in Keyround.',
    extra_cells:
      'The row has more cells than the header. Put values that contain the separator in quotation marks.',
    too_many_tenants:
      'This unit has more than {{maxTenantCount}} tenants. Check the column for the unit name.',
    padded_postcode: 'Postcode “{{value}}” is shorter than the others and is imported as “0{{value}}”.',
    short_postcodes:
      'Postcodes such as “{{value}}” are imported with four digits. If a leading zero is missing, save the column as text.',
  },
  run: {
    sending: { title: 'Importing', body: 'Keep Keyround open until the import is complete.' },
    syncing: { title: 'Almost done', body: 'Saving the records on this phone for use without signal.' },
    paused: { title: 'Import paused', body: 'What has been imported so far is kept.' },
    failed: {
      title: 'Import interrupted',
      body: 'What has been imported so far is kept. Resume to send the rest.',
    },
    completed: { title: 'Import complete', body: 'Your colleagues get the records with their next sync.' },
    noChanges: 'Nothing had to be changed.',
    percentSent: '{{percent}}% sent',
    pause: 'Pause',
    resume: 'Resume',
    showProperties: 'Show properties',
    rejectedRows_one: '{{count, number}} row was left out. Correct it and import the file again.',
    rejectedRows_other: '{{count, number}} rows were left out. Correct them and import the file again.',
  },
  stopPrompt: {
    title: 'Stop the import?',
    body: 'Imported rows are kept. Import the same file again to add the rest.',
    confirm: 'Stop',
    cancel: 'Stay',
  },
};

const de: typeof en = {
  title: 'Objekte importieren',
  steps: {
    file: 'Schritt 1 von 3 · Datei',
    mapping: 'Schritt 2 von 3 · Spalten',
    preview: 'Schritt 3 von 3 · Vorschau',
  },
  offline: 'Sie sind offline. Vorschau und Import brauchen eine Verbindung.',
  rowCount_one: '{{count, number}} Zeile',
  rowCount_other: '{{count, number}} Zeilen',
  line: 'Zeile {{lineNumber}}',
  upToDate: 'Alles ist aktuell',
  kinds: { property: 'Objekte', unit: 'Einheiten', tenant: 'Mietparteien' },
  counts: {
    new: '{{count, number}} neu',
    changed: '{{count, number}} geändert',
    unchanged: '{{count, number}} unverändert',
    ambiguous: '{{count, number}} übersprungen',
  },
  fields: {
    ...properties.de.fields,
    street: 'Straße',
    houseNumber: 'Hausnummer',
    houseNumberSuffix: 'Hausnummernzusatz',
    vacant: 'Leerstand',
    tenantName: 'Mietpartei',
    tenantFirstName: 'Vorname',
    tenantPhone: 'Telefon',
    tenantEmail: 'E-Mail',
  },
  file: {
    choose: 'CSV-Datei wählen',
    title: 'Eine Zeile je Einheit oder Objekt',
    body: 'Speichern Sie die Liste aus Ihrer Tabelle oder Verwaltungssoftware als CSV, mit bis zu {{maxRowCount, number}} Zeilen und {{maxMegabytes}}\u00a0MB.',
    columns: {
      property: 'Straße, Postleitzahl und Ort. Name, Nummer und Koordinaten sind optional.',
      unit: 'Optional: Name oder Nummer, Etage, Fläche und Belegung.',
      tenant: 'Optional: Name, Telefon und E-Mail.',
    },
    safeTitle: 'Beliebig wiederholbar',
    safeBody:
      'Sie sehen jede Änderung vorab. Vorhandene Einträge werden aktualisiert, nie verdoppelt oder gelöscht.',
    refused: '{{fileName}} lässt sich nicht importieren',
  },
  fileErrors: {
    too_large:
      'Die Datei ist größer als {{maxMegabytes}}\u00a0MB. Teilen Sie sie auf und importieren Sie die Teile nacheinander.',
    too_many_rows:
      'Die Datei hat mehr als {{maxRowCount, number}} Zeilen. Teilen Sie sie auf und importieren Sie die Teile nacheinander.',
    too_many_columns:
      'Die Datei hat mehr als {{maxColumnCount, number}} Spalten. Entfernen Sie die nicht benötigten.',
    workbook:
      'Das ist eine Arbeitsmappe, keine CSV-Datei. Öffnen Sie sie in Ihrer Tabellenkalkulation und speichern Sie sie als „CSV UTF-8“.',
    not_text:
      'Die Datei lässt sich nicht als Text lesen. Speichern Sie Ihre Liste als „CSV UTF-8“ und wählen Sie diese Datei.',
    no_rows: 'Die Datei enthält keine Zeilen mit Daten.',
    invalid_quotes:
      'In Zeile {{lineNumber}} wird ein Anführungszeichen nicht am Ende der Zelle geschlossen. Korrigieren Sie es und wählen Sie die Datei erneut.',
  },
  mapping: {
    discardFile: 'Andere Datei wählen',
    unnamedColumn: 'Spalte {{columnNumber}}',
    noColumn: 'Keine Spalte',
    chooseColumn: 'Wählen Sie die passende Spalte.',
    missingFields: {
      street: 'Wählen Sie die Spalte für die Straße.',
      postcode: 'Wählen Sie die Spalte für die Postleitzahl.',
      city: 'Wählen Sie die Spalte für den Ort oder geben Sie einen Standardort ein.',
    },
    defaultCity: 'Standardort',
    defaultCityHint: 'Gilt für Zeilen ohne Ort.',
    hints: {
      property: 'Prüfen Sie die Spalten. Darunter stehen jeweils Werte aus Ihrer Datei.',
      unit: 'Aus Zeilen mit Name oder Nummer der Einheit.',
      tenant: 'Jede Mietpartei wird ein Kontakt ihrer Einheit.',
    },
    moreFields: {
      property: 'Weitere Objektfelder',
      unit: 'Weitere Einheitenfelder',
      tenant: 'Weitere Mieterfelder',
    },
    confirm: 'Vorschau anzeigen',
  },
  preview: {
    groups: {
      rejected: 'Abgelehnt ({{rowCount, number}})',
      warning: 'Hinweise ({{rowCount, number}})',
      changed: 'Geändert ({{rowCount, number}})',
      new: 'Neu ({{rowCount, number}})',
      unchanged: 'Unverändert ({{rowCount, number}})',
    },
    groupHints: {
      rejected:
        'Diese Zeilen werden ausgelassen. Sie können sie korrigieren und die Datei später erneut importieren.',
      warning: 'Diese Zeilen werden importiert. Ein unbrauchbarer Wert wird ausgelassen.',
      changed: 'Diese Zeilen ersetzen gespeicherte Werte. Gelöscht wird nichts.',
      new: 'Diese Zeilen legen Einträge an.',
      unchanged: 'Diese Zeilen entsprechen dem gespeicherten Stand.',
    },
    newKinds: { property: 'Neues Objekt', unit: 'Neue Einheit', tenant: 'Neue Mietpartei' },
    emptyValue: 'leer',
    noRowAccepted: 'Mit diesen Spalten lässt sich keine Zeile importieren.',
    checkColumns: 'Spalten prüfen',
    confirm_one: '{{count, number}} Zeile importieren',
    confirm_other: '{{count, number}} Zeilen importieren',
    finish: 'Abschließen',
  },
  diagnostics: {
    missing_value: '„{{field}}“ ist leer.',
    invalid_value: '{{field}}: „{{value}}“ ist kein gültiger Wert.',
    ambiguous_number:
      '{{field}}: „{{value}}“ kann ein Dezimal- oder ein Tausenderzeichen enthalten. Speichern Sie die Spalte mit zwei Nachkommastellen.',
    conflicting_value:
      '{{field}}: „{{value}}“ weicht von Zeile {{firstLineNumber}} ab, die denselben Eintrag beschreibt.',
    ambiguous_match:
      'Zu „{{value}}“ passen mehrere Einträge. Geben Sie jedem in der Datei und in Keyround eine eigene Nummer.',
    extra_cells:
      'Die Zeile hat mehr Zellen als die Kopfzeile. Setzen Sie Werte, die das Trennzeichen enthalten, in Anführungszeichen.',
    too_many_tenants:
      'Diese Einheit hat mehr als {{maxTenantCount}} Mietparteien. Prüfen Sie die Spalte für den Namen der Einheit.',
    padded_postcode:
      'Die Postleitzahl „{{value}}“ ist kürzer als die anderen und wird als „0{{value}}“ importiert.',
    short_postcodes:
      'Postleitzahlen wie „{{value}}“ werden vierstellig importiert. Falls eine führende Null fehlt, speichern Sie die Spalte als Text.',
  },
  run: {
    sending: { title: 'Import läuft', body: 'Lassen Sie Keyround geöffnet, bis der Import fertig ist.' },
    syncing: { title: 'Fast fertig', body: 'Die Einträge werden auf diesem Gerät gespeichert.' },
    paused: { title: 'Import pausiert', body: 'Was bereits importiert ist, bleibt erhalten.' },
    failed: {
      title: 'Import unterbrochen',
      body: 'Was bereits importiert ist, bleibt erhalten. Setzen Sie den Import für den Rest fort.',
    },
    completed: {
      title: 'Import fertig',
      body: 'Ihr Team erhält die Einträge beim nächsten Abgleich.',
    },
    noChanges: 'Es war nichts zu ändern.',
    percentSent: '{{percent}} % gesendet',
    pause: 'Pausieren',
    resume: 'Fortsetzen',
    showProperties: 'Objekte anzeigen',
    rejectedRows_one:
      '{{count, number}} Zeile wurde ausgelassen. Korrigieren Sie sie und importieren Sie die Datei erneut.',
    rejectedRows_other:
      '{{count, number}} Zeilen wurden ausgelassen. Korrigieren Sie sie und importieren Sie die Datei erneut.',
  },
  stopPrompt: {
    title: 'Import beenden?',
    body: 'Importierte Zeilen bleiben erhalten. Importieren Sie dieselbe Datei erneut, um den Rest zu ergänzen.',
    confirm: 'Beenden',
    cancel: 'Bleiben',
  },
};

export const importing = { en, de };
