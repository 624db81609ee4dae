import type { ValidationCode } from '@/domain/forms/validateAnswer';

import { isAnswerRow, type AnswerRow, type FormRow } from './formRows';

export interface CardProgress {
  key: string;
  title: string;
  answeredCount: number;
  totalCount: number;
}

/** A checklist counts by its items, and a defect list as one answer. */
function isRequiredRow({ type, field }: AnswerRow): boolean {
  return field.required && type === (field.type === 'checklist' ? 'checklistItem' : 'field');
}

/** Counts the required answers, and optional ones while they are invalid, so that "complete" means "valid". */
export function listCardProgress(
  rows: readonly FormRow[],
  errors: ReadonlyMap<string, ValidationCode>,
): CardProgress[] {
  const cards: CardProgress[] = [];
  let currentCard: CardProgress | undefined;
  for (const row of rows) {
    if (currentCard && isAnswerRow(row)) {
      if (errors.has(row.key)) {
        currentCard.totalCount += 1;
      } else if (isRequiredRow(row)) {
        currentCard.totalCount += 1;
        currentCard.answeredCount += 1;
      }
    } else if (row.type === 'cardHeader') {
      currentCard = { key: row.key, title: row.cardTitle, answeredCount: 0, totalCount: 0 };
      cards.push(currentCard);
    } else if (row.type === 'repeatableHeader' && row.instanceCount === 0) {
      cards.push({ key: row.key, title: row.section.title, answeredCount: 0, totalCount: 0 });
    }
  }
  return cards;
}
