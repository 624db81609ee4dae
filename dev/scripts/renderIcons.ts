import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { BRAND_MARK_PATH } from '@/domain/brandMark';
import { LIGHT_COLORS } from '@/theme/colors';

import { ROOT_DIRECTORY } from '../backend/paths';
import { runScript } from '../backend/processSupervisor';
import { launchChromium } from '../screenshots/launchChromium';

// Writes assets/mark.svg and the images that app.json refers to. Usage: npx tsx dev/scripts/renderIcons.ts

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
const IMAGE_SIZE = 1024;
const MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
  <title>Keyround</title>
  <path fill="${LIGHT_COLORS.onHeader}" fill-rule="evenodd" d="${BRAND_MARK_PATH}" />
</svg>
`;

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
  await writeFile(path.join(ASSET_DIRECTORY, 'mark.svg'), MARK_SVG);
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, markSize, background } of IMAGES) {
    await page.setContent(
      `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="display: grid; width: ${markSize}px">${MARK_SVG}</div>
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
