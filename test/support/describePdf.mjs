// Reads a PDF from stdin and writes a JSON description of its pages to stdout. It runs as its own process,
// because PDF.js is an ES module that Jest cannot load.
import { arrayBuffer } from 'node:stream/consumers';

import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';

// PDF.js shortens font buffers with this method, which Node 20 lacks.
Object.assign(ArrayBuffer.prototype, {
  transferToFixedLength(byteLength) {
    return this.slice(0, byteLength);
  },
});

const { OPS } = await getResolvedPDFJS();
const pdf = await getDocumentProxy(new Uint8Array(await arrayBuffer(process.stdin)), {
  verbosity: 0,
  stopAtErrors: true,
});
const { text: pageTexts } = await extractText(pdf);

async function describePage(text, pageIndex) {
  const page = await pdf.getPage(pageIndex + 1);
  const { width, height } = page.getViewport({ scale: 1 });
  const { fnArray } = await page.getOperatorList();
  return {
    sizeMm: [width, height].map((points) => Math.round((points / 72) * 25.4)),
    text: text.normalize('NFKC').replace(/\s+/g, ' '),
    imageCount: fnArray.filter((operator) => operator === OPS.paintImageXObject).length,
  };
}

console.log(JSON.stringify(await Promise.all(pageTexts.map(describePage))));
