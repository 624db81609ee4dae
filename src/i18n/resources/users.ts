const en = {};

const de: typeof en = {};

export const users = { en, de };
