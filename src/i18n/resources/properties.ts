const en = {};

const de: typeof en = {};

export const properties = { en, de };
