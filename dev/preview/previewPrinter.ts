import { PAGE_MARGINS, PAGE_SIZE, type Printer } from '@/services/printing';

import { createImagePdf, type PageImage } from './createImagePdf';

// A web page cannot print to a file. CSS columns follow the same break rules as pages, so the document is laid
// out in page-sized columns, and each column becomes an image.

const CSS_PIXELS_PER_POINT = 96 / 72;
const PAGE_WIDTH_PX = PAGE_SIZE.width * CSS_PIXELS_PER_POINT;
const PAGE_HEIGHT_PX = PAGE_SIZE.height * CSS_PIXELS_PER_POINT;
const PIXEL_RATIO = 2;

const { top, right, bottom, left } = PAGE_MARGINS;
const COLUMN_STYLE = `
  width: ${PAGE_SIZE.width}pt;
  height: ${PAGE_SIZE.height}pt;
  padding: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  column-count: 1;
  column-gap: ${left + right}pt;
  column-fill: auto;`;

/** The page images of each printed PDF, for `DevPdfViewer`. */
export const pageUrisByPdfUri = new Map<string, string[]>();

/** Returns one image that has all pages side by side. */
async function renderPageStrip(html: string): Promise<{ image: HTMLImageElement; pageCount: number }> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve));
  if (!frame.contentDocument) throw new Error('frame.contentDocument is null after the load event');
  const { body, documentElement } = frame.contentDocument;
  body.style.cssText = COLUMN_STYLE;
  const pageCount = Math.round(body.scrollWidth / PAGE_WIDTH_PX);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pageCount * PAGE_WIDTH_PX}" height="${PAGE_HEIGHT_PX}">
    <foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(documentElement)}</foreignObject>
  </svg>`;
  frame.remove();

  const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
  await image.decode();
  return { image, pageCount };
}

async function drawPage(image: HTMLImageElement, pageIndex: number): Promise<PageImage> {
  const canvas = new OffscreenCanvas(PAGE_WIDTH_PX * PIXEL_RATIO, PAGE_HEIGHT_PX * PIXEL_RATIO);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.drawImage(image, -pageIndex * PAGE_WIDTH_PX, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return { jpeg, width: canvas.width, height: canvas.height };
}

export const previewPrinter: Printer = {
  async printToFile(html) {
    const { image, pageCount } = await renderPageStrip(html);
    const pages = await Promise.all(
      Array.from({ length: pageCount }, (_, pageIndex) => drawPage(image, pageIndex)),
    );
    const pdfUri = URL.createObjectURL(createImagePdf(pages));
    const pageUris = pages.map(({ jpeg }) => URL.createObjectURL(jpeg));
    pageUrisByPdfUri.set(pdfUri, pageUris);
    return pdfUri;
  },
};
