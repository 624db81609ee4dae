const MAX_EXCERPT_LENGTH = 60;

/** Returns the start of `text` on one line. It counts code points, so that it splits no surrogate pair. */
export function getExcerpt(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}
