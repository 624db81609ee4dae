export interface PickedDocument {
  uri: string;
  fileName: string;
  byteCount: number;
}

/** Exchanges files with other apps. */
export interface DocumentExchange {
  /** Resolves to null if the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
  /** Opens the share sheet. The recipient sees the last segment of `uri` as the file name. */
  shareFile: (uri: string, options: { format: 'pdf' | 'csv'; title: string }) => Promise<void>;
}
