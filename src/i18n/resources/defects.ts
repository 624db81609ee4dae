const en = {};

const de: typeof en = {};

export const defects = { en, de };
