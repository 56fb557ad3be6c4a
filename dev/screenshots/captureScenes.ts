import type { Browser, Page } from '@playwright/test';

import { STORAGE_KEYS } from '../../src/lib/storage/keys';
import { restoreBackupText } from '../../test/e2e/support/backupActions';
import { PHONE_CONTEXT_OPTIONS } from '../../test/e2e/support/chromium';
import { openApp } from '../../test/e2e/support/openApp';
import { getFixture, type FixtureName } from './fixtures';
import { waitForIdle } from './steps';
import type { Scene } from './types';
import { SIZES, THEMES, type Variant } from './variants';

export interface CaptureTarget {
  browser: Browser;
  baseUrl: string;
}

const STEP_TIMEOUT_MS = 10_000;

/** Resolves to a page whose database holds `fixtureName`. The caller closes its context. */
export async function openFixture(
  { browser, baseUrl }: CaptureTarget,
  { theme, size }: Variant,
  fixtureName: FixtureName,
): Promise<Page> {
  const { locale, backupText } = getFixture(fixtureName);
  const { viewport, insets } = SIZES[size];
  const { colorScheme, isWorksite } = THEMES[theme];
  const context = await browser.newContext({
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: baseUrl,
    viewport,
    locale,
    colorScheme,
  });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  await openApp(page);
  if (backupText) await restoreBackupText(page, backupText);

  // Runs on every load, so that no scene inherits a draft or a marking position.
  await page.addInitScript(
    ({ keys, worksiteDefault }) => {
      if (window !== window.top) return;
      localStorage.removeItem(keys.quickCalcDraft);
      localStorage.removeItem(keys.markingPosition);
      localStorage.setItem(keys.worksiteDefault, worksiteDefault);
    },
    { keys: STORAGE_KEYS, worksiteDefault: String(isWorksite) },
  );
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  return page;
}

export async function captureScene(page: Page, { path, steps = [] }: Scene): Promise<Buffer> {
  await page.goto(path);
  await page.getByRole('button').first().waitFor();
  for (const runStep of steps) await runStep(page);
  await waitForIdle(page);
  return page.screenshot({ animations: 'disabled' });
}

/** Scenes share a page where they can, because a restore takes longer than a capture. */
export function groupScenes(scenes: Scene[]): { fixtureName: FixtureName; scenes: Scene[] }[] {
  const groups = new Map<string, { fixtureName: FixtureName; scenes: Scene[] }>();
  for (const scene of scenes) {
    const fixtureName = scene.fixture ?? 'sample';
    const key = scene.hasSideEffects ? `scene:${scene.name}` : fixtureName;
    groups.set(key, { fixtureName, scenes: [...(groups.get(key)?.scenes ?? []), scene] });
  }
  return [...groups.values()];
}
