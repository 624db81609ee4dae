const en = {};

const de: typeof en = {};

export const importing = { en, de };
