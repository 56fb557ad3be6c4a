import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { logoPicker } from '@/providers/services/logoPicker';

const mockResize = jest.fn().mockReturnThis();
const mockDelete = jest.fn();
let mockSourceSize = { width: 1, height: 1 };

jest.mock('react-native', () => ({}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ delete: () => mockDelete(uri) })),
}));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: 'file:///cache/photo' }] })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({
        ...mockSourceSize,
        saveAsync: async () => ({ base64: 'cG5n', uri: 'file:///cache/scaled' }),
        release() {},
      }),
    }),
  },
}));

beforeEach(() => mockDelete.mockClear());

test.each([
  { width: 2048, height: 1024, expected: { width: 512, height: 256 } },
  { width: 3000, height: 4000, expected: { width: 384, height: 512 } },
  { width: 200, height: 80, expected: { width: 200, height: 80 } },
  { width: 5000, height: 2, expected: { width: 512, height: 1 } },
])('sizes a $width × $height image to $expected', async ({ width, height, expected }) => {
  mockSourceSize = { width, height };

  await logoPicker.pickLogo();

  expect(mockResize).toHaveBeenLastCalledWith(expected);
});

test('reports a denied photo permission', async () => {
  jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValueOnce({ granted: false });

  expect(await logoPicker.pickLogo()).toEqual({ status: 'denied' });
});

test('reports a canceled picker', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await logoPicker.pickLogo()).toEqual({ status: 'canceled' });
});

test('deletes the picked copy and the scaled file', async () => {
  await logoPicker.pickLogo();

  expect(mockDelete.mock.calls).toEqual([['file:///cache/photo'], ['file:///cache/scaled']]);
});

test('deletes the picked copy of an image that cannot be decoded', async () => {
  const renderAsync = () => Promise.reject(new Error('Unsupported format'));
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValueOnce({ renderAsync });

  await expect(logoPicker.pickLogo()).rejects.toThrow('Unsupported format');

  expect(mockDelete.mock.calls).toEqual([['file:///cache/photo']]);
});
