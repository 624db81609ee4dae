import pLimit from 'p-limit';

import { parseMediaKey, type Attachment } from '@/domain/entities/attachment';
import { RefusalError } from '@/domain/refusal';
import { getMediaPath } from '@/redux/persistence/filePaths';
import { selectCurrentUser } from '@/redux/selectors/session';
import { selectIsOffline } from '@/redux/selectors/syncStatus';
import type { Services } from '@/services';
import type { Session } from '@/sync/session';

/** A photo is printed at most 60 mm long, where this gives 340 dpi. */
const PRINT_EDGE_PX = 800;
/** Hides the latency of downloads. Each photo takes 12 MB of memory while it is decoded. */
const MAX_CONCURRENT_IMAGE_COUNT = 3;

/** Returns null for a file that cannot be decoded, so that one such file does not prevent the report. */
async function readDataUri(
  { files, capture, diagnostics }: Services,
  { kind, remoteKey }: Attachment,
  uri: string,
): Promise<string | null> {
  try {
    // A signature stays a PNG, because JPEG would turn its transparent background black.
    const printUri = kind === 'photo' ? await capture.imageEditor.createThumbnail(uri, PRINT_EDGE_PX) : uri;
    return `data:${parseMediaKey(remoteKey).contentType};base64,${await files.readBase64(printUri)}`;
  } catch (error) {
    diagnostics.reportError(error);
    return null;
  }
}

/**
 * Returns data URIs by attachment ID, because the print renderer of iOS cannot load `file://` images. Omits each
 * file that is not on the device and cannot be downloaded.
 */
export async function loadReportImages(
  services: Services,
  { store, media }: Session,
  attachments: readonly Attachment[],
  { signal, onProgress }: { signal: AbortSignal; onProgress: (imageIndex: number) => void },
): Promise<Map<string, string>> {
  const userId = selectCurrentUser(store.getState()).id;
  let canDownload = !selectIsOffline(store.getState());

  function findFile(attachment: Attachment): Promise<string | null> {
    if (!canDownload) return services.files.findUri(getMediaPath(userId, attachment));
    return media.ensureFile(attachment).catch((error: unknown) => {
      // A refusal concerns one file. After any other failure, each further download would wait for its timeout.
      if (!(error instanceof RefusalError)) canDownload = false;
      return null;
    });
  }

  const imagesById = new Map<string, string>();

  async function loadImage(attachment: Attachment, imageIndex: number): Promise<void> {
    if (signal.aborted) return;
    onProgress(imageIndex);
    const uri = await findFile(attachment);
    const dataUri = uri && (await readDataUri(services, attachment, uri));
    if (dataUri) imagesById.set(attachment.id, dataUri);
  }

  const runLimited = pLimit(MAX_CONCURRENT_IMAGE_COUNT);
  await Promise.all(
    attachments.map((attachment, imageIndex) => runLimited(loadImage, attachment, imageIndex)),
  );
  return imagesById;
}
