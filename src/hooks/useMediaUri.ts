import { useEffect, useState } from 'react';

import type { MediaReference } from '@/redux/persistence/filePaths';
import { selectIsOffline } from '@/redux/selectors/syncStatus';

import { useSession } from './useSession';
import { useAppSelector } from './useStore';

export type MediaUriState = { status: 'loading' | 'unavailable' } | { status: 'ready'; uri: string };

/** Returns the local URI of a file, which is downloaded if necessary and again after a reconnect. */
export function useMediaUri({ processId, remoteKey }: MediaReference): MediaUriState {
  const { media } = useSession();
  const isOffline = useAppSelector(selectIsOffline);
  const [result, setResult] = useState<{ remoteKey: string; uri: string | null }>();
  const isReady = result?.remoteKey === remoteKey && result.uri !== null;

  useEffect(() => {
    if (isReady) return;
    let isCurrent = true;
    void media
      .ensureFile({ processId, remoteKey })
      .catch(() => null)
      .then((uri) => {
        if (isCurrent) setResult({ remoteKey, uri });
      });
    return () => {
      isCurrent = false;
    };
  }, [media, processId, remoteKey, isOffline, isReady]);

  if (result?.remoteKey !== remoteKey) return { status: 'loading' };
  return result.uri ? { status: 'ready', uri: result.uri } : { status: 'unavailable' };
}
