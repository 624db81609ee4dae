const en = {};

const de: typeof en = {};

export const templates = { en, de };
