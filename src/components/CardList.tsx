import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { SPACING } from '@/theme/spacing';

import { AppText, type ForegroundColor } from './AppText';
import { FloatingAction, type FloatingActionProps } from './FloatingAction';
import { Row } from './Layout';
import { useOverlapScrollHandler } from './OverlappingBody';
import { PillButton } from './PillButton';

/** Keeps the last row clear of a floating button and the home indicator. */
const BOTTOM_CLEARANCE = 120;
/** By default FlashList keeps the visible rows in place, which hides rows that a filter or an edit inserts above. */
export const NO_POSITION_ANCHOR = { disabled: true };

export function RowSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

interface CardListProps<Item> extends FlashListProps<Item> {
  /** Floats above the rows. In an empty list it follows the empty state, which it would otherwise cover. */
  createAction?: FloatingActionProps | false;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized list with the screen gutter, row spacing and pull to sync. */
export function CardList<Item>({ createAction, ...listProps }: CardListProps<Item>): ReactElement {
  const isEmpty = !listProps.data?.length;
  return (
    <>
      <FlashList
        {...usePullToRefresh()}
        ItemSeparatorComponent={RowSeparator}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.header}
        onScroll={useOverlapScrollHandler()}
        ListFooterComponent={
          createAction && isEmpty ? (
            <PillButton icon="add" {...createAction} style={styles.inlineAction} />
          ) : null
        }
        {...listProps}
      />
      {createAction && !isEmpty && <FloatingAction {...createAction} />}
    </>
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
  inlineAction: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: SPACING.xxl },
  heading: { paddingHorizontal: SPACING.xs },
  headingTitle: { flex: 1 },
});
