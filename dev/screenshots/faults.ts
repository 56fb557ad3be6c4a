import type { Step } from './types';

// Each step breaks a browser API below the stand-ins of dev/browser, so its scene has side effects.

/** Runs `script` before the app starts, and reloads. */
function reloadWithScript(script: string): Step {
  return async (page) => {
    await page.addInitScript(script);
    await page.reload();
  };
}

export const failStorageReads = reloadWithScript(
  "Storage.prototype.getItem = () => { throw new Error('Read failed'); }",
);

export const stallFileReads = reloadWithScript(
  'Cache.prototype.match = () => new Promise(() => {})',
);

export const failFileReads = reloadWithScript(
  "Cache.prototype.match = () => Promise.reject(new Error('Read failed'))",
);

export const stallFileWrites = reloadWithScript(
  'Cache.prototype.put = () => new Promise(() => {})',
);

export const failFileWrites = reloadWithScript(
  "Cache.prototype.put = () => Promise.reject(new Error('ENOSPC'))",
);
