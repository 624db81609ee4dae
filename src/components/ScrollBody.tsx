import type { ReactElement } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/spacing';

import { useOverlapScrollHandler } from './OverlappingBody';

/** Space between the focused input and the keyboard, which leaves its error text visible. */
export const KEYBOARD_CLEARANCE = 64;

/** Scrolling cards with the screen gutter. It keeps the focused input above the keyboard. */
export function ScrollBody(scrollProps: ScrollViewProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xxl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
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
