import { StorageError, type RecordType, type StorageFailure } from '../database/errors';
import { LIMITS } from '../jobs/limits';
import { isDiskFullError } from '../storage/isDiskFullError';
import { formatCount } from './formatCount';

export const RECORD_NOUNS: Record<RecordType, string> = {
  project: 'project',
  section: 'section',
  style: 'style',
  rule: 'code rule',
};

export const SECTION_LIMIT_MESSAGE = `A project holds up to ${LIMITS.sectionsPerProject} sections. Start another project for the rest.`;

const NEWER_DATABASE_MESSAGE =
  'Your job book was saved by a newer version of Evenrail. Update the app to open it. Nothing has been changed.';

export function describeSaveError(error: unknown): string {
  if (error instanceof StorageError) return describeFailure(error.failure);
  if (isDiskFullError(error)) return 'Could not save — free up space';
  return 'Could not save. Try again, and restart the app if it keeps happening.';
}

export function describeOpenError(error: unknown): { title: string; message: string } {
  if (error instanceof StorageError && error.failure.code === 'newerDatabase') {
    return { title: 'Update Evenrail', message: NEWER_DATABASE_MESSAGE };
  }
  if (isDiskFullError(error)) {
    return {
      title: 'Your phone is full',
      message: 'Free up some space, then try again. Nothing has been deleted.',
    };
  }
  return {
    title: 'Could not open your job book',
    message:
      'Nothing has been deleted. Try again, or restart your phone. Do not uninstall the app: that erases your jobs.',
  };
}

function describeFailure(failure: StorageFailure): string {
  switch (failure.code) {
    case 'newerDatabase':
      return NEWER_DATABASE_MESSAGE;
    case 'invalidInput':
      return `${failure.message}.`;
    case 'invalidLayout':
      return 'These measurements do not make a layout. Fix them, then save again.';
    case 'notFound':
      return `That ${RECORD_NOUNS[failure.recordType]} has been deleted.`;
    case 'builtIn':
      return `A built-in ${RECORD_NOUNS[failure.recordType]} cannot be changed or deleted.`;
    case 'inUse':
      return `This ${RECORD_NOUNS[failure.recordType]} is used by ${formatCount(failure.sectionCount, 'section')}, so it cannot be deleted.`;
    case 'sectionLimit':
      return SECTION_LIMIT_MESSAGE;
    case 'staleOrder':
      return 'The sections changed while you were reordering them. Try again.';
  }
}
