import type { DocumentExchange, PickedDocument } from '@/services/documents';

import { writeTemporaryFile } from '../sampleFiles';

export class FakeDocumentExchange implements DocumentExchange {
  readonly sharedFiles: { uri: string; format: string }[] = [];
  private nextDocument: PickedDocument | null = null;

  /** Sets the file that the user picks. */
  offerDocument(fileName: string, content: Uint8Array | string): void {
    this.nextDocument = {
      uri: writeTemporaryFile(fileName, content),
      fileName,
      byteCount: Buffer.byteLength(content),
    };
  }

  pickDocument = (): Promise<PickedDocument | null> => Promise.resolve(this.nextDocument);

  shareFile: DocumentExchange['shareFile'] = (uri, { format }) => {
    this.sharedFiles.push({ uri, format });
    return Promise.resolve();
  };
}
