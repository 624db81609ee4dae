import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { NO_POSITION_ANCHOR } from '@/components/CardList';
import { KeyboardScrollView } from '@/components/KeyboardScrollView';
import { useAppStore } from '@/hooks/useStore';
import { SPACING } from '@/theme/spacing';

import { FormContext, useSnapshot, type FormController } from './FormContext';
import type { FormRow } from './formRows';
import { createSnapshotSelector, type FormSource } from './formSnapshot';
import { FormRowView } from './rows/FormRowView';

const ListRefContext = createContext<Ref<FlashListRef<FormRow>>>(null);

/** Provides the `FormController` to a `FormList` and to the controls around it. */
export function FormHost({ source, children }: { source: FormSource; children: ReactNode }): ReactElement {
  const store = useAppStore();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<FormRow>>(null);
  const [revealedKeys, setRevealedKeys] = useState<ReadonlySet<string>>(new Set());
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
      <ListRefContext value={listRef}>{children}</ListRefContext>
    </FormContext>
  );
}

/** The key prevents recycling, which would carry a focused input's text over to another field. */
function renderRow({ item }: { item: FormRow }): ReactElement {
  return <FormRowView key={item.key} row={item} />;
}

export function FormList({ header, onLoad }: { header?: ReactElement; onLoad?: () => void }): ReactElement {
  return (
    <FlashList
      ref={use(ListRefContext)}
      data={useSnapshot(({ rows }) => rows)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      renderScrollComponent={KeyboardScrollView}
      ListHeaderComponent={header}
      onLoad={onLoad}
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.page } });
