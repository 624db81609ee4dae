const en = {
  pill: {
    synced: 'Synced',
    syncing: 'Syncing',
    offline: 'Offline',
    pending: '{{count}} pending',
    offlinePending: 'Offline · {{count}}',
    failed: '{{count}} not sent',
    stopped: 'Not syncing',
  },
  rowState: { synced: 'All changes sent', pending: 'Pending', failed: 'Not sent', rejected: 'Local copy' },
  storageFull: {
    title: 'Storage full',
    body: 'Your latest changes are not saved. Free up space on this phone and keep Keyround open.',
  },
  sessionExpired: {
    title: 'Sign in again to sync',
    body: 'Your work stays on this phone until you do.',
    action: 'Sign in',
  },
  userInactive: {
    title: 'Your account is deactivated',
    body: 'Unsent work stays on this phone. Contact your admin.',
  },
  firstSync: {
    title: 'Getting your work ready',
    body: '{{rowCount}} records downloaded for use without signal.',
    failedTitle: 'Your work has not been downloaded yet',
    failedBody: 'Connect to the internet once. After that, Keyround works without signal.',
  },
  storageUnreadable: {
    title: 'Your data could not be opened',
    body: 'Nothing was changed or deleted. Try again, or close Keyround completely and reopen it.',
  },
  newerFormat: {
    title: 'Update Keyround',
    body: 'The data on this phone was saved by a newer version. It stays untouched until you update.',
  },
  errors: {
    unreachable: 'No connection to the server. Try again when you have signal.',
    file_missing: 'The file is no longer on this phone.',
    storage_full: 'This phone’s storage is full. Free up space and try again.',
    unexpected: 'Something went wrong. Please try again.',
    forbidden: 'You are not allowed to make this change.',
    user_inactive: 'Your account is deactivated. Contact your admin.',
    stale_claims: 'Your role has changed. Please try again in a moment.',
    invalid_input: 'The server did not accept these details.',
    not_found: 'A record that this refers to no longer exists.',
    already_exists: 'This exists already.',
    closed: 'This process was closed by a manager',
    reassigned: 'This process was reassigned to someone else',
    already_submitted: 'This process has already been submitted',
    invalid_transition: 'The status of this process changed in the meantime',
    comment_required: 'Add a comment so that your colleague knows what to correct.',
    stale_submission: 'A newer submission arrived. Review it before you decide.',
    invalid_form: 'The form is incomplete. Check it and submit again.',
    signature_outdated: 'Answers changed after signing. Sign again, then submit.',
    media_missing: 'A photo or signature did not reach the server. Add it again, then submit.',
    gps_required: 'This form needs your location. Turn on location access and submit again.',
    assignee_inactive: 'The assignee’s account is deactivated.',
    photo_limit: 'A form holds up to 30 photos. Remove one to add another.',
    file_too_large: 'The file is larger than 20 MB.',
    deletion_expired: 'A message can only be deleted within 15 minutes.',
    last_admin: 'The organization needs at least one active admin.',
    recipient_unavailable: 'A recipient is no longer a contact of this process or has no e-mail address.',
    other_organization: 'This address is already used in another organization.',
    identity_uninvited:
      'This company account has not been invited to Keyround. Ask your admin for an invitation.',
    identity_unverified: 'The e-mail address of this company account is not verified. Contact your admin.',
    identity_mismatch: 'This is not the company account that you first signed in with. Contact your admin.',
    single_sign_on_failed: 'Single sign-on did not work. Try again, or use your password.',
    rate_limited: 'The hourly limit for e-mails is reached. Try again later.',
  },
};

const de: typeof en = {
  pill: {
    synced: 'Aktuell',
    syncing: 'Abgleich',
    offline: 'Offline',
    pending: '{{count}} offen',
    offlinePending: 'Offline · {{count}}',
    failed: '{{count}} Fehler',
    stopped: 'Kein Abgleich',
  },
  rowState: {
    synced: 'Alles gesendet',
    pending: 'Ausstehend',
    failed: 'Nicht gesendet',
    rejected: 'Lokale Kopie',
  },
  storageFull: {
    title: 'Speicher voll',
    body: 'Ihre letzten Änderungen sind nicht gespeichert. Geben Sie Speicher frei und lassen Sie Keyround geöffnet.',
  },
  sessionExpired: {
    title: 'Zum Abgleich neu anmelden',
    body: 'Bis dahin bleibt Ihre Arbeit auf diesem Gerät.',
    action: 'Anmelden',
  },
  userInactive: {
    title: 'Ihr Konto ist deaktiviert',
    body: 'Nicht Gesendetes bleibt auf diesem Gerät. Wenden Sie sich an Ihren Admin.',
  },
  firstSync: {
    title: 'Ihre Arbeit wird vorbereitet',
    body: '{{rowCount}} Datensätze für die Arbeit ohne Empfang geladen.',
    failedTitle: 'Ihre Arbeit ist noch nicht geladen',
    failedBody: 'Verbinden Sie sich einmal mit dem Internet. Danach funktioniert Keyround ohne Empfang.',
  },
  storageUnreadable: {
    title: 'Ihre Daten ließen sich nicht öffnen',
    body: 'Es wurde nichts geändert oder gelöscht. Versuchen Sie es erneut oder beenden Sie Keyround ganz und öffnen Sie es wieder.',
  },
  newerFormat: {
    title: 'Keyround aktualisieren',
    body: 'Die Daten auf diesem Gerät stammen aus einer neueren Version. Sie bleiben bis zum Update unverändert.',
  },
  errors: {
    unreachable: 'Keine Verbindung zum Server. Versuchen Sie es erneut, sobald Sie Empfang haben.',
    file_missing: 'Die Datei ist nicht mehr auf diesem Gerät.',
    storage_full: 'Der Speicher ist voll. Geben Sie Platz frei und versuchen Sie es erneut.',
    unexpected: 'Etwas ist schiefgelaufen. Bitte versuchen Sie es erneut.',
    forbidden: 'Sie dürfen diese Änderung nicht vornehmen.',
    user_inactive: 'Ihr Konto ist deaktiviert. Wenden Sie sich an Ihren Admin.',
    stale_claims: 'Ihre Rolle hat sich geändert. Bitte versuchen Sie es gleich noch einmal.',
    invalid_input: 'Der Server hat diese Angaben nicht angenommen.',
    not_found: 'Ein zugehöriger Datensatz existiert nicht mehr.',
    already_exists: 'Das gibt es bereits.',
    closed: 'Dieser Vorgang wurde von der Verwaltung geschlossen',
    reassigned: 'Dieser Vorgang wurde jemand anderem zugewiesen',
    already_submitted: 'Dieser Vorgang wurde bereits eingereicht',
    invalid_transition: 'Der Status dieses Vorgangs hat sich inzwischen geändert',
    comment_required: 'Schreiben Sie in einem Kommentar, was zu korrigieren ist.',
    stale_submission: 'Es liegt eine neuere Einreichung vor. Prüfen Sie diese, bevor Sie entscheiden.',
    invalid_form: 'Das Formular ist unvollständig. Prüfen Sie es und reichen Sie es erneut ein.',
    signature_outdated:
      'Nach der Unterschrift wurden Antworten geändert. Bitte erneut unterschreiben und einreichen.',
    media_missing:
      'Ein Foto oder eine Unterschrift fehlt auf dem Server. Bitte erneut hinzufügen und einreichen.',
    gps_required:
      'Dieses Formular braucht Ihren Standort. Erlauben Sie den Zugriff und reichen Sie es erneut ein.',
    assignee_inactive: 'Das Konto der zuständigen Person ist deaktiviert.',
    photo_limit: 'Ein Formular fasst bis zu 30 Fotos. Entfernen Sie eines, um ein weiteres hinzuzufügen.',
    file_too_large: 'Die Datei ist größer als 20 MB.',
    deletion_expired: 'Eine Nachricht lässt sich nur innerhalb von 15 Minuten löschen.',
    last_admin: 'Die Organisation braucht mindestens einen aktiven Admin.',
    recipient_unavailable:
      'Ein Empfänger ist kein Kontakt dieses Vorgangs mehr oder hat keine E-Mail-Adresse.',
    other_organization: 'Diese Adresse wird bereits in einer anderen Organisation verwendet.',
    identity_uninvited:
      'Dieses Firmenkonto wurde nicht zu Keyround eingeladen. Bitten Sie Ihren Admin um eine Einladung.',
    identity_unverified:
      'Die E-Mail-Adresse dieses Firmenkontos ist nicht bestätigt. Wenden Sie sich an Ihren Admin.',
    identity_mismatch:
      'Dies ist nicht das Firmenkonto Ihrer ersten Anmeldung. Wenden Sie sich an Ihren Admin.',
    single_sign_on_failed:
      'Single Sign-on ist fehlgeschlagen. Versuchen Sie es erneut oder nutzen Sie Ihr Passwort.',
    rate_limited: 'Das stündliche Limit für E-Mails ist erreicht. Versuchen Sie es später erneut.',
  },
};

export const sync = { en, de };
