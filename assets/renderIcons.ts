import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../test/e2e/support/chromium';

const IMAGE_SIZE_PX = 1024;

// Android crops to a circle: 66 of 108 dp for a launcher icon, 192 dp for the splash screen.
const ICONS = [
  { fileName: 'icon.png', markSizePx: 660, background: '#17191C', filter: 'none' },
  { fileName: 'adaptive-icon.png', markSizePx: 430, background: 'none', filter: 'none' },
  { fileName: 'monochrome-icon.png', markSizePx: 430, background: 'none', filter: 'brightness(0)' },
  { fileName: 'splash-icon.png', markSizePx: 660, background: 'none', filter: 'none' },
];

async function renderIcons() {
  const markSvg = readFileSync(path.join(__dirname, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });

  for (const { fileName, markSizePx, background, filter } of ICONS) {
    await page.setContent(`<!doctype html>
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
        svg { width: ${markSizePx}px; filter: ${filter} }
      </style>${markSvg}`);
    await page.screenshot({ path: path.join(__dirname, fileName), omitBackground: true });
  }
  await browser.close();
}

renderIcons();
