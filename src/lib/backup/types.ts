export interface RecordCounts {
  /** In the file. The sum of the other three. */
  totalCount: number;
  /** Missing from the phone. */
  addedCount: number;
  /** Different from the phone's own, so added beside it as "Name (restored)". */
  copiedCount: number;
  /** Already on the phone, as itself or as a copy from an earlier restore. */
  unchangedCount: number;
}

/** `kept`: the file has values, and the phone already has its own for all of them. */
export type PreferenceOutcome = 'absent' | 'kept' | 'restored';

/** What a backup holds, and what restoring it changes. */
export interface RestoreSummary {
  createdAt: number;
  projects: RecordCounts;
  styles: RecordCounts;
  rules: RecordCounts;
  /** In the file. */
  sectionCount: number;
  /** In the added and the copied projects. */
  addedSectionCount: number;
  branding: PreferenceOutcome;
  settings: PreferenceOutcome;
  hasChanges: boolean;
}

export type RecordOutcome = 'added' | 'copied' | 'unchanged';
