import { groupBy } from '@/domain/collections';
import { getParentKey } from '@/domain/forms/valueKeys';

import { isAnswerRow, type AnswerRow } from './formRows';
import type { FormSnapshot } from './formSnapshot';

export interface MissingAnswer {
  /** The first of the rows that this entry stands for. */
  row: AnswerRow;
  rowCount: number;
}

/** Returns the rows with an error in form order. The unrated items of one checklist are one entry. */
export function listMissingAnswers({ rows, errors }: Pick<FormSnapshot, 'rows' | 'errors'>): MissingAnswer[] {
  const invalidRows = rows.filter(isAnswerRow).filter(({ key }) => errors.has(key));
  const rowGroups = groupBy(invalidRows, ({ type, key }) =>
    type === 'checklistItem' && errors.get(key) === 'required' ? getParentKey(key) : key,
  );
  return [...rowGroups.values()].flatMap(([row, ...otherRows]) =>
    row ? { row, rowCount: 1 + otherRows.length } : [],
  );
}
