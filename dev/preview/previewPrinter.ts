import type { Printer } from '@/services/printing';

export const previewPrinter: Printer = {
  printToFile: (html) => Promise.resolve(URL.createObjectURL(new Blob([html], { type: 'text/html' }))),
};
