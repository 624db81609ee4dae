const en = {};

const de: typeof en = {};

export const messages = { en, de };
