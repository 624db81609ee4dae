import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppStore } from '@/hooks/useStore';

import { FormContext, type FormController } from './FormContext';
import { FormListContext, VisibleIndexesContext } from './formListContexts';
import type { FormRow } from './formRows';
import { createSnapshotSelector, type FormSource } from './formSnapshot';

/** Provides the `FormController` to a `FormList` and to the controls around it. */
export function FormHost({ source, children }: { source: FormSource; children: ReactNode }): ReactElement {
  const store = useAppStore();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<FormRow>>(null);
  const [revealedKeys, setRevealedKeys] = useState<ReadonlySet<string>>(new Set());
  const [visibleIndexes, setVisibleIndexes] = useState<readonly number[]>([]);
  const listBinding = useMemo(() => ({ listRef, setVisibleIndexes }), []);
  const selectSnapshot = useMemo(() => createSnapshotSelector(source), [source]);

  const controller = useMemo((): FormController => {
    const getSnapshot: FormController['getSnapshot'] = () => selectSnapshot(store.getState());

    function scrollToRow(rowKey: string): void {
      const index = getSnapshot().rows.findIndex(({ key }) => key === rowKey);
      if (index !== -1)
        void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced, viewPosition: 0.02 });
    }

    function revealErrors(rowKey = getSnapshot().errors.keys().next().value): void {
      setRevealedKeys(new Set(getSnapshot().errors.keys()));
      // The error texts change the row heights, so the scroll waits for their layout.
      if (rowKey) requestAnimationFrame(() => scrollToRow(rowKey));
    }

    return { ...source, selectSnapshot, getSnapshot, revealedKeys, revealErrors, scrollToRow };
  }, [source, store, selectSnapshot, revealedKeys, isMotionReduced]);

  return (
    <FormContext value={controller}>
      <FormListContext value={listBinding}>
        <VisibleIndexesContext value={visibleIndexes}>{children}</VisibleIndexesContext>
      </FormListContext>
    </FormContext>
  );
}
