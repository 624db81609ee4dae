const en = {};

const de: typeof en = {};

export const overview = { en, de };
