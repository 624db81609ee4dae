import { chromium, type Browser } from 'playwright-core';

import { findExecutable } from '../backend/prerequisites';

export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable('chromium', 'chromium-browser', 'google-chrome');
  if (!executablePath)
    throw new Error('Chromium (chromium) is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}
