import { BottomSheetScrollView, useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/spacing';

import { NO_POSITION_ANCHOR, RowSeparator } from './CardList';
import { Column } from './Layout';

/** The virtualized list of a tall `Sheet`. */
export function SheetList<Item>({
  hasRowGap = false,
  ...listProps
}: FlashListProps<Item> & { hasRowGap?: boolean }): ReactElement {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  return (
    <Column isFlexible>
      <FlashList
        renderScrollComponent={renderScrollComponent}
        ItemSeparatorComponent={hasRowGap ? RowSeparator : undefined}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...listProps}
      />
    </Column>
  );
}

/** The scrolling part of a tall `Sheet` whose buttons stay in view. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  return <BottomSheetScrollView contentContainerStyle={styles.content}>{children}</BottomSheetScrollView>;
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
