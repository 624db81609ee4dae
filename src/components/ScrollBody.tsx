import type { ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/spacing';

import { KeyboardScrollView } from './KeyboardScrollView';
import { useOverlapScrollHandler } from './OverlappingBody';

/** Scrolling cards with the screen gutter. It keeps the focused input above the keyboard. */
export function ScrollBody(scrollProps: ScrollViewProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xxl;
  return (
    <KeyboardScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      onScroll={useOverlapScrollHandler()}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
