import { isClosed } from '@/domain/processes/process';
import { RefusalError } from '@/domain/refusal';
import { getMediaPath, type MediaReference } from '@/redux/persistence/filePaths';
import { createAggregateSelector } from '@/redux/selectors/rows';
import { selectCurrentUser } from '@/redux/selectors/session';
import type { AppStore } from '@/redux/store';
import type { Services } from '@/services';

export interface MediaDownloader {
  /** Returns the URI of the file on the device, after downloading it if necessary. */
  ensureFile: (media: MediaReference) => Promise<string>;
  /** Downloads the files of the open processes on the device, for use offline. Never rejects. */
  prefetchFiles: () => Promise<void>;
}

const selectOpenProcessMedia = createAggregateSelector('process', ({ rows, isAccessRevoked }, processId) => {
  const process = rows.processes?.[processId];
  if (!process || isClosed(process) || isAccessRevoked) return [];
  const attachmentKeys = Object.values(rows.attachments ?? {})
    .filter(({ kind, isDetached }) => kind !== 'pdf' && !isDetached)
    .map(({ remoteKey }) => remoteKey);
  const contextKeys = Object.values(rows.context ?? {}).flatMap(({ mediaKeys, deleted }) =>
    deleted ? [] : mediaKeys,
  );
  return [...attachmentKeys, ...contextKeys].map((remoteKey): MediaReference => ({ processId, remoteKey }));
});

export function createMediaDownloader(store: AppStore, { files, mediaStore }: Services): MediaDownloader {
  const downloadsByPath = new Map<string, Promise<string>>();
  const prefetchedMedia = new WeakSet<MediaReference>();
  let isPrefetching = false;

  async function findOrDownloadFile(path: string, remoteKey: string): Promise<string> {
    return (await files.findUri(path)) ?? files.downloadFile(await mediaStore.getUrl(remoteKey), path);
  }

  function ensureFile(media: MediaReference): Promise<string> {
    const path = getMediaPath(selectCurrentUser(store.getState()).id, media);
    const download =
      downloadsByPath.get(path) ??
      findOrDownloadFile(path, media.remoteKey).finally(() => downloadsByPath.delete(path));
    downloadsByPath.set(path, download);
    return download;
  }

  async function prefetchFiles(): Promise<void> {
    if (isPrefetching) return;
    isPrefetching = true;
    for (const media of selectOpenProcessMedia(store.getState())) {
      if (prefetchedMedia.has(media)) continue;
      try {
        await ensureFile(media);
        prefetchedMedia.add(media);
      } catch (error) {
        // A refusal concerns one file. Any other failure would repeat, so the next cycle resumes.
        if (!(error instanceof RefusalError)) break;
      }
    }
    isPrefetching = false;
  }

  return { ensureFile, prefetchFiles };
}
