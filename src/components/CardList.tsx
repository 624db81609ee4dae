import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { SPACING } from '@/theme/spacing';

import { AppText, type ForegroundColor } from './AppText';
import { Row } from './Layout';
import { useOverlapScrollHandler } from './OverlappingBody';

/** Keeps the last row clear of a floating button and the home indicator. */
const BOTTOM_CLEARANCE = 120;
/** By default FlashList keeps the visible rows in place, which hides rows that a filter or an edit inserts above. */
export const NO_POSITION_ANCHOR = { disabled: true };

export function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list with the screen gutter, row spacing and pull to sync. */
export function CardList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      {...usePullToRefresh()}
      ItemSeparatorComponent={RowSeparator}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      onScroll={useOverlapScrollHandler()}
      {...listProps}
    />
  );
}

interface ListHeadingProps {
  title: string;
  detail?: string;
  color?: ForegroundColor;
}

export function ListHeading({ title, detail, color }: ListHeadingProps): ReactElement {
  return (
    <Row style={styles.heading}>
      <AppText role="heading" variant="rowTitle" color={color} style={styles.headingTitle}>
        {title}
      </AppText>
      <AppText variant="label" color="secondaryText">
        {detail}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: BOTTOM_CLEARANCE },
  header: { paddingBottom: SPACING.md },
  separator: { height: SPACING.md },
  heading: { paddingHorizontal: SPACING.xs },
  headingTitle: { flex: 1 },
});
