import type { ComponentType } from 'react';

export interface Printer {
  /** Renders `html` to an A4 PDF in the cache directory and returns its URI. */
  printToFile: (html: string) => Promise<string>;
}

export interface PdfViewerProps {
  uri: string;
  onError: () => void;
}

export type PdfViewer = ComponentType<PdfViewerProps>;
