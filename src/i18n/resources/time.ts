const en = {};

const de: typeof en = {};

export const time = { en, de };
