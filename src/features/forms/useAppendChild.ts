import { useTranslation } from 'react-i18next';

import { getChildKey, getParentKey } from '@/domain/forms/valueKeys';
import type { DefectRow, FormValues, SectionInstance } from '@/domain/forms/values';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/services/ServicesContext';

import { useFormController } from './FormContext';

type NewChild = Omit<SectionInstance, 'sortOrder'> | Omit<DefectRow, 'sortOrder'>;

function getNextSortOrder(values: FormValues, parentKey: string): number {
  const sortOrders = Object.entries(values).flatMap(([valueKey, value]) =>
    getParentKey(valueKey) === parentKey && typeof value === 'object' && value && 'sortOrder' in value
      ? value.sortOrder
      : [],
  );
  return Math.max(0, ...sortOrders) + 1;
}

/** Returns a function that appends a section instance or a defect row under a new ID. */
export function useAppendChild(
  parentKey: string,
  childCount: number,
  maxCount: number,
): (child: NewChild) => void {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { showWarning } = useToast();
  const { getSnapshot, saveValues } = useFormController();
  return (child) => {
    if (childCount >= maxCount) {
      showWarning(t('forms.instances.limit', { maxCount }));
      return;
    }
    const sortOrder = getNextSortOrder(getSnapshot().values, parentKey);
    saveValues({ [getChildKey(parentKey, createId())]: { ...child, sortOrder } });
  };
}
