const MAX_SHOWN_LENGTH = 60;

export function truncateCell(text: string): string {
  return text.length > MAX_SHOWN_LENGTH ? `${text.slice(0, MAX_SHOWN_LENGTH)}…` : text;
}
