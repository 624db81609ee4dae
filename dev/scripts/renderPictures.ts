// Renders the sample photos and signatures from their SVG sources: npx tsx dev/scripts/renderPictures.ts
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '../screenshots/launchChromium';
import { PICTURE_DIRECTORY, PICTURE_FILES } from '../seed/pictures';

const JPEG_QUALITY = 70;

async function renderPictures(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const pictureFile of PICTURE_FILES) {
      const { name, ext } = path.parse(pictureFile);
      await page.setContent(await readFile(path.join(PICTURE_DIRECTORY, `${name}.svg`), 'utf8'));
      await page.locator('svg').screenshot({
        path: path.join(PICTURE_DIRECTORY, pictureFile),
        ...(ext === '.png' ? { omitBackground: true } : { quality: JPEG_QUALITY }),
      });
    }
  } finally {
    await browser.close();
  }
}

void renderPictures();
