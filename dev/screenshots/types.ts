import type { Page } from '@playwright/test';

import type { FixtureName } from './fixtures';

export type Step = (page: Page) => Promise<unknown>;

export interface Scene {
  /** The base name of the output file. */
  name: string;
  /** The route that is loaded before `steps` run. */
  path: string;
  /** Defaults to `sample`. */
  fixture?: FixtureName;
  steps?: Step[];
  /** Set when `steps` change the database or the browser context, so that neither is reused. */
  hasSideEffects?: boolean;
}
