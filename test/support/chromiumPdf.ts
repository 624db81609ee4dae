import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { addPageRule } from '@/services/printing';

import { launchChromium } from '../../dev/screenshots/launchChromium';

export interface PdfPage {
  sizeMm: [width: number, height: number];
  text: string;
  imageCount: number;
}

let browser: Promise<Browser> | undefined;
let page: Promise<Page> | undefined;

afterAll(async () => (await browser)?.close());

export function getChromiumPage(): Promise<Page> {
  browser ??= launchChromium();
  page ??= browser.then((launchedBrowser) => launchedBrowser.newPage({ offline: true }));
  return page;
}

/** Prints as the Android adapter does, whose WebView is Chromium too. */
export async function printWithChromium(html: string): Promise<Buffer> {
  const printPage = await getChromiumPage();
  await printPage.setContent(addPageRule(html), { timeout: 0 });
  return printPage.pdf({ preferCSSPageSize: true });
}

export function readPdfPages(pdfBytes: Uint8Array): PdfPage[] {
  const scriptPath = path.join(__dirname, 'describePdf.mjs');
  return JSON.parse(
    execFileSync(process.execPath, [scriptPath], { input: pdfBytes, encoding: 'utf8' }),
  ) as PdfPage[];
}
