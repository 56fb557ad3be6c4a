/// <reference types="node" />
import { writeFileSync } from 'node:fs';
import { LIMITS } from '../../src/lib/jobs/limits';
import { createSampleBackup } from './createSampleBackup';

const USAGE = `Usage: npx tsx dev/sampleData/writeSampleBackup.ts <projectCount> <sectionCount> <path>
The counts are whole numbers, and sectionCount is at most ${LIMITS.sectionsPerProject}.`;

const [projectCount = '', sectionCount = '', path] = process.argv.slice(2);
const hasValidCounts =
  [projectCount, sectionCount].every((count) => /^\d+$/.test(count)) &&
  Number(sectionCount) <= LIMITS.sectionsPerProject;

if (hasValidCounts && path) {
  writeFileSync(path, createSampleBackup(Number(projectCount), Number(sectionCount)));
  console.log(`Wrote ${path}. Load it from Settings, Back up and restore.`);
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
