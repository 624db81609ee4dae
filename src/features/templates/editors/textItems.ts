/** One row of a `TextListInput`. */
export interface TextItem {
  id: string;
  text: string;
  /** The text when the editor opened; absent for an added row. */
  initialText?: string;
}

/** Returns at least one row, so that there is an input to type in. */
export function createTextItems(texts: readonly string[] = []): TextItem[] {
  if (texts.length === 0) return [{ id: '0', text: '' }];
  return texts.map((text, index) => ({ id: String(index), text, initialText: text }));
}

/** Returns the trimmed texts, without blank rows. */
export function listTexts(items: readonly TextItem[]): string[] {
  return items.map(({ text }) => text.trim()).filter(Boolean);
}

/** Maps the initial text of each remaining row to its current text. */
export function getRenamedTexts(items: readonly TextItem[]): Map<string, string> {
  return new Map(
    items.flatMap(({ initialText, text }) =>
      initialText && text.trim() ? [[initialText, text.trim()] as const] : [],
    ),
  );
}
