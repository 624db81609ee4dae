import { isAnswerRow } from './formRows';
import type { FormSnapshot } from './formSnapshot';

/** A card that starts within this fraction of the visible rows takes over from the card above it. */
const LEADING_ROW_FRACTION = 2 / 3;

/**
 * Returns the key of the card that the user is looking at. `chosenKey` takes precedence while its card is visible,
 * because the last cards of a form cannot scroll to the top.
 */
export function findCurrentCardKey(
  { rows, progress }: Pick<FormSnapshot, 'rows' | 'progress'>,
  visibleIndexes: readonly number[],
  chosenKey: string | null,
): string | undefined {
  const visibleRows = visibleIndexes.flatMap((rowIndex) => rows[rowIndex] ?? []);
  const visibleKeys = visibleRows.map((row) => (isAnswerRow(row) ? row.cardKey : row.key));
  if (chosenKey !== null && visibleKeys.includes(chosenKey)) return chosenKey;
  const leadingRows = visibleRows.slice(0, Math.ceil(visibleRows.length * LEADING_ROW_FRACTION));
  const startingCard = progress.find(({ key }) => leadingRows.some((row) => row.key === key));
  return (startingCard ?? progress.find(({ key }) => visibleKeys.includes(key)))?.key;
}
