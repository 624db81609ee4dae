export const RADIUS = { tile: 12, card: 16, sheet: 20, dialog: 24, header: 32, pill: 999 } as const;
