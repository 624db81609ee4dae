import { useMemo } from 'react';

import { getParentKey } from '@/domain/forms/valueKeys';
import { listPreviousAnswers, type PreviousAnswer } from '@/domain/previousCondition/previousCondition';

import { useSnapshot } from '../forms/FormContext';
import type { AnswerRow } from '../forms/formRows';

export function usePreviousAnswers({ type, field, label, cardKey, cardTitle }: AnswerRow): PreviousAnswer[] {
  const condition = useSnapshot(({ context }) => context?.previousCondition);
  return useMemo(() => {
    if (!condition) return [];
    const instance = getParentKey(cardKey) === null ? null : { valueKey: cardKey, name: cardTitle };
    return listPreviousAnswers(condition, {
      instance,
      field,
      itemLabel: type === 'checklistItem' ? label : null,
    });
  }, [condition, type, field, label, cardKey, cardTitle]);
}
