import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Portal } from 'react-native-paper';

import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';

import { Column } from './Layout';

/** The IDs of the mounted portals of a host, the topmost last, and their setter. */
type PortalStack = [string[], Dispatch<SetStateAction<string[]>>];

const PortalStackContext = createContext<PortalStack | null>(null);

/** `accessibilityViewIsModal` is not enough: Android lacks it, and on iOS it hides only a view's siblings. */
function Layer({ isCovered, children }: { isCovered: boolean; children: ReactNode }): ReactElement {
  const isHidden = useIsScreenReaderEnabled() && isCovered;
  return (
    <Column
      isFlexible
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </Column>
  );
}

function PortalLayer({ children }: { children: ReactNode }): ReactElement {
  const portalStack = use(PortalStackContext);
  if (!portalStack) throw new Error('ModalPortal requires a ModalPortalHost');
  const [portalIds, setPortalIds] = portalStack;
  const portalId = useId();

  useEffect(() => {
    setPortalIds((ids) => [...ids, portalId]);
    return () => setPortalIds((ids) => ids.filter((id) => id !== portalId));
  }, [portalId, setPortalIds]);

  return <Layer isCovered={portalIds.slice(0, -1).includes(portalId)}>{children}</Layer>;
}

/** Renders `children` above the nearest host, and hides everything below them from screen readers. */
export function ModalPortal({ children }: { children: ReactNode }): ReactElement {
  return (
    <Portal>
      <PortalLayer>{children}</PortalLayer>
    </Portal>
  );
}

export function ModalPortalHost({ children }: { children: ReactNode }): ReactElement {
  const [portalIds, setPortalIds] = useState<string[]>([]);
  return (
    <PortalStackContext value={[portalIds, setPortalIds]}>
      <Portal.Host>
        <Layer isCovered={portalIds.length > 0}>{children}</Layer>
      </Portal.Host>
    </PortalStackContext>
  );
}
