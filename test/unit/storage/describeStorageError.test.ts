import { describeOpenError, describeSaveError } from '@/lib/messages/describeStorageError';

const DISK_FULL_MESSAGE = 'Could not save — free up space';

test.each([
  ['expo-sqlite on iOS', 'Caused by: Error code 13: database or disk is full'],
  // The Android binding appends the code as a character.
  ['expo-sqlite on Android', 'Caused by: Error code \r: database or disk is full'],
  ['a file on Android', 'java.io.IOException: write failed: ENOSPC (No space left on device)'],
  ['a file on iOS', 'You can’t save the file “a.pdf” because the volume “User” is out of space.'],
  ['an unnamed file on iOS', 'The file couldn’t be saved because there isn’t enough space.'],
  ['a file handle on iOS', 'The operation couldn’t be completed. No space left on device'],
])('recognizes a full disk from %s', (_source, message) => {
  expect(describeSaveError(new Error(message))).toBe(DISK_FULL_MESSAGE);
});

test('recognizes a full disk in the cause of an error', () => {
  const error = new Error('Write failed', { cause: new Error('ENOSPC') });
  expect(describeSaveError(error)).toBe(DISK_FULL_MESSAGE);
});

test.each([new Error('Error code 10: disk I/O error'), 'text', undefined])(
  'gives a plain message for %p',
  (error) => {
    expect(describeSaveError(error)).toMatch(/^Could not save\. Try again/);
  },
);

test('a damaged database warns against uninstalling', () => {
  const { message } = describeOpenError(new Error('Error code 26: file is not a database'));
  expect(message).toContain('Do not uninstall');
});
