/** A short word and a number after a separator. A longer word would not fit on one line with its number. */
const UNIT_LABEL_PATTERN = /(· \S{1,8}) (?=\d)/g;

/** Prevents a line break between "Flat" and "6" in "Parkstraße 31 · Flat 6". */
export function bindUnitNumber(text: string): string {
  return text.replace(UNIT_LABEL_PATTERN, '$1\u00a0');
}
