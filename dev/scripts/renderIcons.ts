import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { LIGHT_COLORS } from '@/theme/colors';

import { ROOT_DIRECTORY } from '../backend/paths';
import { runScript } from '../backend/processSupervisor';
import { launchChromium } from '../screenshots/launchChromium';

// Renders the images that app.json refers to from assets/mark.svg. Usage: npx tsx dev/scripts/renderIcons.ts

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
const IMAGE_SIZE = 1024;

const IMAGES = [
  {
    fileName: 'icon.png',
    markSize: 620,
    background: `linear-gradient(160deg, ${LIGHT_COLORS.headerStart} 20%, ${LIGHT_COLORS.headerEnd} 125%)`,
  },
  // Android masks an adaptive icon; only a centered circle with 66/108 of its width is always visible.
  { fileName: 'adaptive-icon.png', markSize: 410, background: 'transparent' },
  // Android masks the splash image with a circle as well.
  { fileName: 'splash.png', markSize: 560, background: 'transparent' },
];

runScript(async () => {
  const markSvg = await readFile(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, markSize, background } of IMAGES) {
    await page.setContent(
      `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${markSize}px">${markSvg}</div>
      </body>`,
    );
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, fileName),
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
  return 0;
});
