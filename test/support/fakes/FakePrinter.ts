import type { Printer } from '@/services/printing';

import { writeTemporaryFile } from '../sampleFiles';

/** Writes a PDF header followed by the HTML, so that a test can read what was printed. */
export class FakePrinter implements Printer {
  readonly printedHtml: string[] = [];

  printToFile = (html: string): Promise<string> => {
    this.printedHtml.push(html);
    return Promise.resolve(writeTemporaryFile('print.pdf', `%PDF-1.7\n${html}`));
  };
}
