const UNGROUPED_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const POINT_GROUPED_PATTERN = /^[+-]?\d{1,3}(\.\d{3})+,\d*$/;
const COMMA_GROUPED_PATTERN = /^[+-]?\d{1,3}(,\d{3})+\.\d*$/;

function removeGroupSeparators(text: string): string {
  if (POINT_GROUPED_PATTERN.test(text)) return text.replace(/\./g, '');
  if (COMMA_GROUPED_PATTERN.test(text)) return text.replace(/,/g, '');
  return text;
}

/**
 * Parses typed input. A single comma or point is the decimal separator; with both, the last one is. Returns
 * null if `text` is not a number.
 */
export function parseDecimal(text: string): number | null {
  const ungroupedText = removeGroupSeparators(text.trim().replace('\u2212', '-'));
  if (!UNGROUPED_PATTERN.test(ungroupedText)) return null;
  // Adding 0 converts -0, which JSON cannot represent, to 0.
  const value = Number(ungroupedText.replace(',', '.')) + 0;
  return Number.isFinite(value) ? value : null;
}
