const en = {};

const de: typeof en = {};

export const diagnostics = { en, de };
