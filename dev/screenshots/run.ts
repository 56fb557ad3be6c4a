import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../test/e2e/support/chromium';
import { startWebServer } from '../../test/e2e/support/webServer';
import type { CaptureTarget } from './captureScenes';
import { ALL_SCENES } from './scenes/allScenes';
import { listVariants, SIZES, THEMES } from './variants';
import { writeReadmeImages } from './writeReadmeImages';
import { writeScreenshots } from './writeScreenshots';

const USAGE = `Usage: npm run screenshots -- [name ...] [--theme <theme>] [--size <size>]
       npm run screenshots -- --readme
  name     part of a scene name, such as quick-calc or long-text
  theme    ${Object.keys(THEMES).join(', ')}
  size     ${Object.keys(SIZES).join(', ')}`;

async function runInBrowser(capture: (target: CaptureTarget) => Promise<void>): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const server = await startWebServer();
  try {
    await capture({ browser, baseUrl: server.baseUrl });
  } finally {
    await browser.close();
    server.close();
  }
}

const { values: options, positionals: names } = parseArgs({
  allowPositionals: true,
  options: { theme: { type: 'string' }, size: { type: 'string' }, readme: { type: 'boolean' } },
});
const scenes = ALL_SCENES.filter(
  (scene) => names.length === 0 || names.some((name) => scene.name.includes(name)),
);
const variants = listVariants().filter(
  ({ theme, size }) => theme === (options.theme ?? theme) && size === (options.size ?? size),
);

if (options.readme) {
  void runInBrowser(writeReadmeImages);
} else if (scenes.length > 0 && variants.length > 0) {
  void runInBrowser(async (target) => {
    for (const variant of variants) await writeScreenshots(target, variant, scenes);
  });
} else {
  console.error(`No scene matches these filters.\n${USAGE}`);
  process.exitCode = 1;
}
