import type { Printer } from '@/services/printing';

import { writeTemporaryFile } from '../sampleFiles';

/** By default, writes a PDF header followed by the HTML, so that a test can read what was printed. */
export class FakePrinter implements Printer {
  readonly printedHtml: string[] = [];
  /** Replace it to print a real PDF or to fail. */
  renderPdf = (html: string): Promise<Uint8Array | string> => Promise.resolve(`%PDF-1.7\n${html}`);

  printToFile = async (html: string): Promise<string> => {
    this.printedHtml.push(html);
    return writeTemporaryFile('print.pdf', await this.renderPdf(html));
  };
}
