export type RecordType = 'project' | 'section' | 'style' | 'rule';

export type StorageFailure =
  | { code: 'newerDatabase'; version: number }
  /** `message` is the schema's user-facing text. */
  | { code: 'invalidInput'; message: string }
  | { code: 'invalidLayout'; reason: string | null }
  | { code: 'notFound'; recordType: RecordType; id: string }
  | { code: 'builtIn'; recordType: RecordType; id: string }
  | { code: 'inUse'; recordType: RecordType; sectionCount: number }
  | { code: 'sectionLimit' }
  | { code: 'staleOrder' };

/** A deliberate refusal, as opposed to an error from SQLite or the file system. */
export class StorageError extends Error {
  readonly failure: StorageFailure;

  constructor(failure: StorageFailure) {
    super(`Storage operation refused: ${JSON.stringify(failure)}`);
    this.name = 'StorageError';
    this.failure = failure;
  }
}
