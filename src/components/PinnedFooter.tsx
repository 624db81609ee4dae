import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/theme';

import { Column, Row } from './Layout';

interface PinnedFooterProps {
  /** Receives the height without the bottom inset, which is what shows above an open keyboard. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** The buttons at the bottom of a screen. They move up with the keyboard. */
export function PinnedFooter({ onHeightChange, children }: PinnedFooterProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.surface, { paddingBottom: bottomInset }]}
    >
      <Column
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={styles.content}
      >
        {/* Yoga wraps a row by percentages of its parent's inner width, so the row itself has no padding. */}
        <Row isWrapping>{children}</Row>
      </Column>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(({ colors, radius, shadows, spacing }) => ({
  surface: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.bottomBar,
  },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
