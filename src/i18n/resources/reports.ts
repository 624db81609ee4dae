const en = {};

const de: typeof en = {};

export const reports = { en, de };
