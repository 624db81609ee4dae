import { PAGE_SIZE } from '@/services/printing';

export interface PageImage {
  jpeg: Blob;
  width: number;
  height: number;
}

/** Objects 1 and 2 are the catalog and the page tree. A page is followed by its content and its image. */
function getPageObjectNumber(pageIndex: number): number {
  return 3 + pageIndex * 3;
}

function createPageObjects({ jpeg, width, height }: PageImage, pageIndex: number): BlobPart[][] {
  const objectNumber = getPageObjectNumber(pageIndex);
  const content = `${PAGE_SIZE.width} 0 0 ${PAGE_SIZE.height} 0 0 cm /Image Do`;
  return [
    [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${PAGE_SIZE.width} ${PAGE_SIZE.height}]`,
      ` /Contents ${objectNumber + 1} 0 R /Resources << /XObject << /Image ${objectNumber + 2} 0 R >> >> >>`,
    ],
    [`<< /Length ${content.length} >>\nstream\n${content}\nendstream`],
    [
      `<< /Type /XObject /Subtype /Image /Width ${width} /Height ${height} /ColorSpace /DeviceRGB`,
      ` /BitsPerComponent 8 /Filter /DCTDecode /Length ${jpeg.size} >>\nstream\n`,
      jpeg,
      '\nendstream',
    ],
  ];
}

/** Returns an A4 PDF in which each page is one image. */
export function createImagePdf(pages: PageImage[]): Blob {
  const pageReferences = pages.map((_, pageIndex) => `${getPageObjectNumber(pageIndex)} 0 R`);
  const objects = [
    ['<< /Type /Catalog /Pages 2 0 R >>'],
    [`<< /Type /Pages /Count ${pages.length} /Kids [${pageReferences.join(' ')}] >>`],
    ...pages.flatMap(createPageObjects),
  ];
  let body = new Blob(['%PDF-1.4\n']);
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [objectIndex, parts] of objects.entries()) {
    crossReferences += `${String(body.size).padStart(10, '0')} 00000 n \n`;
    body = new Blob([body, `${objectIndex + 1} 0 obj\n`, ...parts, '\nendobj\n']);
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.size}\n%%EOF\n`;
  return new Blob([body, crossReferences, trailer], { type: 'application/pdf' });
}
