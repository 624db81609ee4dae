import { useAppSelector } from '@/hooks/useStore';

import { selectUnreadCount } from './threadSelectors';

export function useUnreadCount(): number {
  return useAppSelector(selectUnreadCount);
}
