export const RADIUS = {
  tile: 12,
  card: 16,
  sheet: 20,
  dialog: 24,
  /** A pill around one line of text, and a rounded rectangle around several. */
  control: 28,
  header: 32,
  pill: 999,
} as const;
