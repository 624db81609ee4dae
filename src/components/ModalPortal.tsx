import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';

/** The content of the mounted portals of a host by portal ID, the topmost last. */
type PortalContents = ReadonlyMap<string, ReactNode>;

const SetContentsContext = createContext<Dispatch<SetStateAction<PortalContents>> | null>(null);

/** `accessibilityViewIsModal` is not enough: Android lacks it, and on iOS it hides only a view's siblings. */
function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactElement {
  const isHidden = useIsScreenReaderEnabled() && isCovered;
  return (
    <View
      style={StyleSheet.absoluteFill}
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </View>
  );
}

/**
 * Renders `children` above the nearest host, and hides everything below them from screen readers. Paper's
 * `Portal` does only the former, and adds a 1.3 MB icon font to the bundle.
 */
export function ModalPortal({ children }: { children: ReactNode }): null {
  const setContents = use(SetContentsContext);
  if (!setContents) throw new Error('ModalPortal requires a ModalPortalHost');
  const portalId = useId();

  useLayoutEffect(() => {
    setContents((contents) => new Map(contents).set(portalId, children));
  }, [setContents, portalId, children]);
  useLayoutEffect(
    () => () => setContents((contents) => new Map([...contents].filter(([id]) => id !== portalId))),
    [setContents, portalId],
  );
  return null;
}

/** Fills its parent. */
export function ModalPortalHost({ children }: { children: ReactNode }): ReactElement {
  const [contents, setContents] = useState<PortalContents>(new Map());
  return (
    <SetContentsContext value={setContents}>
      <Layer isCovered={contents.size > 0}>{children}</Layer>
      {[...contents].map(([portalId, content], index) => (
        <Layer key={portalId} isCovered={index < contents.size - 1}>
          {content}
        </Layer>
      ))}
    </SetContentsContext>
  );
}
