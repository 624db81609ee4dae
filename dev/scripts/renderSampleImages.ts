// Renders the sample photos and signatures from their SVG sources: npx tsx dev/scripts/renderSampleImages.ts
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '../screenshots/launchChromium';
import { SAMPLE_IMAGE_DIRECTORY, SAMPLE_IMAGE_NAMES } from '../seed/sampleImages';

const JPEG_QUALITY = 70;

async function renderSampleImages(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const imageName of SAMPLE_IMAGE_NAMES) {
      const { name, ext } = path.parse(imageName);
      await page.setContent(await readFile(path.join(SAMPLE_IMAGE_DIRECTORY, `${name}.svg`), 'utf8'));
      await page.locator('svg').screenshot({
        path: path.join(SAMPLE_IMAGE_DIRECTORY, imageName),
        ...(ext === '.png' ? { omitBackground: true } : { quality: JPEG_QUALITY }),
      });
    }
  } finally {
    await browser.close();
  }
}

void renderSampleImages();
