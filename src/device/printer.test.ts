import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { printer } from './printer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/print.pdf' })),
}));

const HTML = '<html><head></head><body>Report</body></html>';

test('printing returns the URI of the PDF', async () => {
  expect(await printer.printToFile(HTML)).toBe('file:///cache/print.pdf');
});

test('the page is A4, with the margins only where the platform reads them', async () => {
  const expectedOptions = {
    ios: { html: HTML, margins: { top: 45, right: 42, bottom: 54, left: 57 } },
    android: {
      html: '<html><head><style>@page { size: A4; margin: 45pt 42pt 54pt 57pt; }</style></head><body>Report</body></html>',
      textZoom: 100,
    },
  };

  await printer.printToFile(HTML);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: 595,
    height: 842,
    ...expectedOptions[Platform.OS],
  });
});
