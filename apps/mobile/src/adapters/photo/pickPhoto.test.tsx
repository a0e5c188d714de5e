import { beforeEach, expect, jest, test } from '@jest/globals';

import { pickPhoto } from './pickPhoto';

const mockRequestPermission = jest.fn<() => Promise<{ granted: boolean }>>();
const mockLaunchPicker = jest.fn<() => Promise<{ assets: object[] | null }>>();
const mockResize = jest.fn();
const mockDeleteFile = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: () => mockRequestPermission(),
  launchCameraAsync: () => mockLaunchPicker(),
  launchImageLibraryAsync: () => mockLaunchPicker(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        saveAsync: async ({ format }: { format: string }) => ({ uri: `encoded.${format}` }),
        release: jest.fn(),
      }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    base64: async () => `content of ${uri}`,
    delete: () => mockDeleteFile(uri),
  })),
}));

// On iOS, pickPhoto waits for the picker to close.
jest.useRealTimers();

function selectImage(width: number, height: number) {
  mockLaunchPicker.mockResolvedValue({ assets: [{ uri: 'original.heic', width, height }] });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRequestPermission.mockResolvedValue({ granted: true });
  selectImage(4032, 3024);
});

test('returns a newly encoded JPEG, never the original with its EXIF data', async () => {
  expect(await pickPhoto('camera')).toEqual({
    status: 'picked',
    jpegBase64: 'content of encoded.jpeg',
  });
});

test.each([
  [4032, 3024, { width: 1280 }],
  [3024, 4032, { height: 1280 }],
])('limits the longer side of a %i × %i photo', async (width, height, expectedSize) => {
  selectImage(width, height);

  await pickPhoto('camera');

  expect(mockResize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small photo', async () => {
  selectImage(640, 480);

  await pickPhoto('library');

  expect(mockResize).not.toHaveBeenCalled();
});

test('deletes both temporary files', async () => {
  await pickPhoto('camera');

  expect(mockDeleteFile.mock.calls).toEqual([['encoded.jpeg'], ['original.heic']]);
});

test('reports a denied camera', async () => {
  mockRequestPermission.mockResolvedValue({ granted: false });

  expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('does not request the camera permission for the library', async () => {
  await pickPhoto('library');

  expect(mockRequestPermission).not.toHaveBeenCalled();
});

test('reports a cancelled picker', async () => {
  mockLaunchPicker.mockResolvedValue({ assets: null });

  expect(await pickPhoto('library')).toEqual({ status: 'cancelled' });
});
