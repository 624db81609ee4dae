const en = {};

const de: typeof en = {};

export const contacts = { en, de };
