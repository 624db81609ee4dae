import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { draftRemoved } from '@/redux/draftsSlice';

import { selectObsoleteDraftKey } from './roundSelectors';

/** Removes the shared answers of a round that has no site left to record, since drafts count as unsent work. */
export function useRoundDraftCleanup(): void {
  const dispatch = useAppDispatch();
  const draftKey = useAppSelector(selectObsoleteDraftKey);
  useEffect(() => {
    if (draftKey) dispatch(draftRemoved(draftKey));
  }, [dispatch, draftKey]);
}
