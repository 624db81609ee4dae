const en = {
  crash: {
    title: 'Keyround ran into a problem',
    body: 'Your saved work is safe on this phone, and a running timer keeps counting.',
    restart: 'Restart Keyround',
  },
};

const de: typeof en = {
  crash: {
    title: 'In Keyround ist ein Fehler aufgetreten',
    body: 'Ihre gespeicherte Arbeit ist auf diesem Gerät sicher, und ein laufender Timer zählt weiter.',
    restart: 'Keyround neu starten',
  },
};

export const diagnostics = { en, de };
