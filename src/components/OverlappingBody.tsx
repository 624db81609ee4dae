import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';

import { SIZES, SPACING } from '@/theme/spacing';

import { HeaderSurface } from './HeaderSurface';
import { Column } from './Layout';

/** The top padding of a `ScrollBody` or `CardList`. */
const CONTENT_PADDING = SPACING.md;
const OVERLAP_HEIGHT = CONTENT_PADDING + SIZES.headerOverlap;

const SetIsScrolledContext = createContext<((isScrolled: boolean) => void) | undefined>(undefined);

/** Returns the `onScroll` handler for a scroll view inside an `OverlappingBody`, and undefined elsewhere. */
export function useOverlapScrollHandler(): ScrollViewProps['onScroll'] {
  const setIsScrolled = use(SetIsScrolledContext);
  useEffect(() => () => setIsScrolled?.(false), [setIsScrolled]);
  return setIsScrolled && (({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > CONTENT_PADDING));
}

/** Overlaps the header above it. Once scrolled, its content passes under the header's round edge. */
export function OverlappingBody({ children }: { children: ReactNode }): ReactElement {
  const [isScrolled, setIsScrolled] = useState(false);
  const [top, setTop] = useState(0);
  return (
    <Column isFlexible onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)} style={styles.body}>
      <SetIsScrolledContext value={setIsScrolled}>{children}</SetIsScrolledContext>
      {/* A copy of the edge, because a change of zIndex would reorder the native views during the gesture. */}
      {isScrolled && (
        <View style={styles.edge}>
          <HeaderSurface style={{ height: top + OVERLAP_HEIGHT, marginTop: -top }} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { marginTop: -OVERLAP_HEIGHT },
  edge: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: OVERLAP_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
