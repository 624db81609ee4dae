const en = {};

const de: typeof en = {};

export const capture = { en, de };
