import { BackupError } from '../backup/errors';
import type { PreferenceOutcome, RecordCounts, RestoreSummary } from '../backup/types';
import { describeBackupError } from './describeBackupError';
import { formatCount } from './formatCount';

export interface RestoreChange {
  kind: 'projects' | 'styles' | 'rules' | 'branding' | 'settings';
  title: string;
  detail: string;
}

const PREFERENCE_DETAILS: Record<PreferenceOutcome, string> = {
  absent: '',
  kept: 'This phone keeps its own',
  restored: 'Filled in only where this phone has none',
};

/** For an error while a file is picked, validated or compared, which is before any write. */
export function describeReadError(error: unknown): string {
  const cause =
    error instanceof BackupError
      ? describeBackupError(error)
      : 'This file could not be opened. Check that the phone has free space, then choose it again.';
  return `${cause} Nothing was changed.`;
}

/** One entry for each kind of data that the file holds. True both before and after the restore. */
export function describeRestoreChanges(summary: RestoreSummary): RestoreChange[] {
  const changes: RestoreChange[] = [
    { kind: 'projects', title: 'Projects', detail: describeCounts(summary.projects) },
    { kind: 'styles', title: 'Custom styles', detail: describeCounts(summary.styles) },
    { kind: 'rules', title: 'Custom code rules', detail: describeCounts(summary.rules) },
    { kind: 'branding', title: 'Branding', detail: PREFERENCE_DETAILS[summary.branding] },
    { kind: 'settings', title: 'Settings', detail: PREFERENCE_DETAILS[summary.settings] },
  ];
  return changes.filter(({ detail }) => detail !== '');
}

export function describeRestoreResult({ projects, addedSectionCount }: RestoreSummary): string {
  const projectCount = projects.addedCount + projects.copiedCount;
  if (projectCount === 0) return 'Your projects are as they were.';
  return `Added ${formatCount(projectCount, 'project')} with ${formatCount(addedSectionCount, 'section')}. Each layout was calculated and checked again.`;
}

function describeCounts({ addedCount, copiedCount, unchangedCount }: RecordCounts): string {
  return [
    addedCount > 0 && `${addedCount} new to this phone`,
    copiedCount > 0 &&
      `${copiedCount} different from yours, added as ${copiedCount === 1 ? 'a copy' : 'copies'} marked “(restored)”`,
    unchangedCount > 0 && `${unchangedCount} already on this phone`,
  ]
    .filter(Boolean)
    .join('\n');
}
