/** Returns a line such as "Flat 3 · Tenant", without the labels that are absent or empty. */
export function joinLabels(...labels: (string | false | null | undefined)[]): string {
  return labels.filter(Boolean).join(' · ');
}
