/** Lets an address that is too long for its line break before the "@" or a dot instead of inside a word. */
export function allowEmailWrap(email: string): string {
  return email.replace(/[@.]/g, '\u200b$&');
}
