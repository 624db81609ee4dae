import { addFormPhoto, importAttachmentFile, saveAttachment } from '@/redux/attachmentThunks';
import { getMediaPath } from '@/redux/persistence/filePaths';

import { getChromiumPage, printWithChromium, readPdfPages } from '../support/chromiumPdf';
import { createField, createSchema } from '../support/domainFactories';
import { createTestSignature, printClientReport, renderTestReport } from '../support/reportFactories';
import { createImageBytes, writeTemporaryFile } from '../support/sampleFiles';
import { createTemplateContent, seedInspection } from '../support/seedInspection';
import { createTestClient } from '../support/testClient';

/** Prints a report whose signature is pushed down by `lineCount` lines of text. */
async function printSignedReport(lineCount) {
  const html = renderTestReport(
    createSchema(createField('notes', 'text'), createField('signature', 'signature')),
    { values: { notes: 'Line\n'.repeat(lineCount), signature: createTestSignature() } },
    {
      imagesById: new Map([
        ['signature', `data:image/png;base64,${createImageBytes('png').toString('base64')}`],
      ]),
    },
  );
  return readPdfPages(await printWithChromium(html));
}

test('a short report is one A4 page', async () => {
  expect(await printSignedReport(1)).toMatchObject([{ sizeMm: [210, 297] }]);
});

test('an answer that is longer than a page loses no line', async () => {
  const pages = await printSignedReport(150);

  expect(pages.flatMap(({ text }) => text.match(/Line/g) ?? [])).toHaveLength(150);
});

test('a checklist that does not fit on the first page moves to the second with its heading', async () => {
  const options = Array.from({ length: 20 }, (_, itemIndex) => `Item ${itemIndex + 1}`);
  const html = renderTestReport(
    createSchema(createField('notes', 'text'), createField('Kitchen', 'checklist', { options })),
    { values: { notes: 'Line\n'.repeat(26) } },
  );

  const [firstPage, secondPage] = readPdfPages(await printWithChromium(html));

  expect(firstPage.text).not.toContain('Item');
  expect(secondPage.text).toMatch(/Kitchen.*Item 1.*Item 20/);
});

describe('as the signature moves across the end of the first page', () => {
  const reports = [];

  beforeAll(async () => {
    for (let lineCount = 10; lineCount <= 34; lineCount += 3)
      reports.push(await printSignedReport(lineCount));
  });

  test('it stays with its heading, name and time', () => {
    const pageIndexes = reports.map((pages) => pages.findIndex(({ imageCount }) => imageCount === 1));

    expect(new Set(pageIndexes)).toEqual(new Set([0, 1]));
    for (const [reportIndex, pageIndex] of pageIndexes.entries()) {
      expect(reports[reportIndex][pageIndex].text).toMatch(/Signatures.*Greta Lindqvist.*10:15:30/);
    }
  });

  test('the last page is never empty', () => {
    for (const pages of reports) expect(pages.at(-1).text).toContain('Exported from Keyround');
  });

  test('each page has the report number and its page number', () => {
    expect(reports.at(-1).map(({ text }) => text.match(/\d \/ \d|Housing · Report no\./g).sort())).toEqual([
      ['1 / 2', 'Housing · Report no.'],
      ['2 / 2', 'Housing · Report no.'],
    ]);
  });
});

/** Returns a 4:3 JPEG of random 2 px blocks, which compresses worse than a photograph. */
async function createNoiseJpeg(width) {
  const dataUri = await (
    await getChromiumPage()
  ).evaluate(`{
    const canvas = Object.assign(document.createElement('canvas'), { width: ${width}, height: ${width * 0.75} });
    const context = canvas.getContext('2d');
    for (let x = 0; x < canvas.width; x += 2) {
      for (let y = 0; y < canvas.height; y += 2) {
        context.fillStyle = 'hsl(30 20% ' + (30 + Math.random() * 40) + '%)';
        context.fillRect(x, y, 2, 2);
      }
    }
    canvas.toDataURL('image/jpeg', 0.8);
  }`);
  return Buffer.from(dataUri.split(',')[1], 'base64');
}

describe('an offline export of 30 photos and two signatures', () => {
  let seeded;
  let worker;
  const photos = [];

  beforeAll(async () => {
    const fields = [
      createField('photos', 'photo'),
      createField('tenant', 'signature'),
      createField('staff', 'signature'),
    ];
    seeded = await seedInspection({}, createTemplateContent(fields));
    const processId = seeded.process.id;
    worker = await createTestClient(seeded.users.worker);
    worker.device.network.setConnected(false);
    worker.device.printer.renderPdf = printWithChromium;
    const thumbnailsByEdge = {};
    worker.device.capture.imageEditor.createThumbnail = async (_, maxEdgePx) =>
      writeTemporaryFile('image.jpg', (thumbnailsByEdge[maxEdgePx] ??= await createNoiseJpeg(maxEdgePx)));

    const uri = writeTemporaryFile('image.jpg', createImageBytes('jpg', 1_000_000));
    while (photos.length < 30) {
      photos.push(await worker.dispatch(addFormPhoto({ processId, fieldKey: 'photos', uri })));
      worker.device.clock.advanceTime(1000);
    }
    for (const fieldKey of ['tenant', 'staff']) {
      const source = { base64: createImageBytes('png').toString('base64') };
      const attachment = await worker.dispatch(
        importAttachmentFile({ processId, kind: 'signature', fieldKey, source }),
      );
      worker.dispatch(
        saveAttachment(attachment, { [fieldKey]: createTestSignature({ attachmentId: attachment.id }) }),
      );
    }
  });

  async function exportReport() {
    const { uri, gaps } = await printClientReport(worker, seeded.process.id);
    const pages = readPdfPages(await worker.device.files.readBytes(uri));
    return {
      gaps,
      html: worker.device.printer.printedHtml.at(-1),
      text: pages.map(({ text }) => text).join(' '),
      imageCount: pages.reduce((sum, { imageCount }) => sum + imageCount, 0),
    };
  }

  test('inlines 32 images at print size', async () => {
    const { gaps, html, imageCount } = await exportReport();

    expect(imageCount).toBe(32);
    expect(gaps.missingImageCount).toBe(0);
    expect(html.match(/(file|https?):\/\//)).toBeNull();
    expect(html.length).toBeLessThan(10_000_000);
  });

  test('labels a placeholder for a file that is not on the device', async () => {
    await worker.device.files.deleteFile(getMediaPath(seeded.users.worker.id, photos[6]));

    const { gaps, text, imageCount } = await exportReport();

    expect(imageCount).toBe(31);
    expect(gaps.missingImageCount).toBe(1);
    expect(text).toContain('Photo 7 was not available on the exporting device.');
  });
});
