const en = {};

const de: typeof en = {};

export const schedules = { en, de };
