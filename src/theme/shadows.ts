/** Values for the `boxShadow` style. */
export const SHADOWS = {
  row: '0 1px 2px rgba(0, 0, 0, 0.05)',
  card: '0 2px 8px rgba(0, 0, 0, 0.08)',
  raised: '0 4px 16px rgba(0, 0, 0, 0.12)',
  bottomBar: '0 -2px 8px rgba(0, 0, 0, 0.08)',
} as const;
