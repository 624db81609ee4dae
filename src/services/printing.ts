import type { ComponentType } from 'react';

/** A4 in points. */
export const PAGE_SIZE = { width: 595, height: 842 };
/** In points. The left margin leaves room for punched holes. */
export const PAGE_MARGINS = { top: 45, right: 42, bottom: 54, left: 57 };

/** Adds the page size and margins to the head of `html`, for a renderer that reads them from CSS. */
export function addPageRule(html: string): string {
  const { top, right, bottom, left } = PAGE_MARGINS;
  const pageRule = `@page { size: A4; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }`;
  return html.replace('</head>', `<style>${pageRule}</style></head>`);
}

export interface Printer {
  /** Renders `html` with `PAGE_SIZE` and `PAGE_MARGINS` to a new PDF in the cache directory, and returns its URI. */
  printToFile: (html: string) => Promise<string>;
}

export interface PdfViewerProps {
  uri: string;
  onError: () => void;
}

export type PdfViewer = ComponentType<PdfViewerProps>;
