import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { captureScene, groupScenes, openFixture, type CaptureTarget } from './captureScenes';
import type { Scene } from './types';
import type { Variant } from './variants';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** A scene that fails is reported and sets the exit code. The remaining scenes still run. */
export async function writeScreenshots(
  target: CaptureTarget,
  variant: Variant,
  scenes: Scene[],
): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, `${variant.size}-${variant.theme}`);
  await mkdir(directory, { recursive: true });

  for (const group of groupScenes(scenes)) {
    const page = await openFixture(target, variant, group.fixtureName);
    for (const scene of group.scenes) {
      const filePath = path.join(directory, `${scene.name}.png`);
      try {
        await writeFile(filePath, await captureScene(page, scene));
        console.log(`Wrote ${path.relative('.', filePath)}`);
      } catch (error) {
        console.error(`Failed ${path.relative('.', filePath)}: ${String(error)}`);
        process.exitCode = 1;
      }
    }
    await page.context().close();
  }
}
