import { useDeferredValue } from 'react';

import { useAppSelector } from '@/hooks/useStore';

import { selectUnreadCount } from './threadSelectors';

/** Deferred, because each change renders the tab navigator, and a first sync changes it once per thread. */
export function useUnreadCount(): number {
  return useDeferredValue(useAppSelector(selectUnreadCount));
}
