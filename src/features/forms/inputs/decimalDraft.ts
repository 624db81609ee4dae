const SEPARATOR_PATTERN = /[.,]/g;

function listSeparators(text: string): string[] {
  return text.match(SEPARATOR_PATTERN) ?? [];
}

/** A single comma or point is the decimal separator, and is displayed as that of the user's language. */
export function getDisplayedText(typedText: string, decimalSeparator: string): string {
  return listSeparators(typedText).length === 1
    ? typedText.replace(SEPARATOR_PATTERN, decimalSeparator)
    : typedText;
}

/**
 * Returns what the user has typed, given the input's new content. A second separator restores the first one as
 * typed, so that "1.234,5" can be entered key by key in any language.
 */
export function getTypedText(previousTypedText: string, inputText: string, decimalSeparator: string): string {
  const previousDisplayedText = getDisplayedText(previousTypedText, decimalSeparator);
  return inputText.startsWith(previousDisplayedText)
    ? previousTypedText + inputText.slice(previousDisplayedText.length)
    : inputText;
}
