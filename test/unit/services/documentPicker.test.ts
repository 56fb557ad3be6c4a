import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from '@/providers/services/documentPicker';

const mockDelete = jest.fn();

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///cache/jobs.json' }] })),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDelete(uri) })),
}));

test('discardCopy deletes the copy in the cache directory', async () => {
  (await documentPicker.pickDocument()).discardCopy();

  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true });
  expect(mockDelete.mock.calls).toEqual([['file:///cache/jobs.json']]);
});

test('a failed deletion is logged and does not throw', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  mockDelete.mockImplementationOnce(() => {
    throw new Error('Busy');
  });

  (await documentPicker.pickDocument()).discardCopy();

  expect(warn).toHaveBeenCalledTimes(1);
});
