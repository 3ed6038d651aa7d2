import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ExpoImagePicker from 'expo-image-picker';

import { deviceImagePicker } from './deviceImagePicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///picked.heic', width: 0, height: 0 }] };
const CANCELLED = { canceled: true, assets: null };
const savedFile = new File(Paths.cache, 'saved.jpg');

/** The saved "JPEG" is the text `{format} {width}x{height}`. */
function createImage(width, height) {
  return {
    width,
    height,
    release: jest.fn(),
    async saveAsync({ format }) {
      savedFile.write(`${format} ${width}x${height}`);
      return { uri: savedFile.uri };
    },
  };
}

function createContext(image) {
  return {
    release: jest.fn(),
    renderAsync: async () => image,
    resize({ width, height }) {
      const scale = width ? width / image.width : height / image.height;
      return createContext(createImage(image.width * scale, image.height * scale));
    },
  };
}

function setPickedImage(image) {
  ImageManipulator.manipulate.mockImplementation((source) =>
    createContext(typeof source === 'string' ? image : source),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  ExpoImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ExpoImagePicker.launchCameraAsync.mockResolvedValue(PICKED);
  ExpoImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKED);
  setPickedImage(createImage(4000, 3000));
});

test.each([
  [4000, 3000, 'jpeg 1600x1200'],
  [3000, 4000, 'jpeg 1200x1600'],
  [3200, 3200, 'jpeg 1600x1600'],
  [800, 600, 'jpeg 800x600'],
])('an image of %i x %i is saved as %s', async (width, height, expectedContent) => {
  setPickedImage(createImage(width, height));

  const { jpegBytes } = await deviceImagePicker.pickImage('camera', 1600);

  expect(String.fromCharCode(...jpegBytes)).toBe(expectedContent);
});

test('the full-size bitmap and the temporary file are released', async () => {
  const image = createImage(4000, 3000);
  setPickedImage(image);

  await deviceImagePicker.pickImage('gallery', 1600);

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(savedFile.exists).toBe(false);
});

test.each(['camera', 'gallery'])('closing the %s is a cancellation', async (source) => {
  ExpoImagePicker.launchCameraAsync.mockResolvedValue(CANCELLED);
  ExpoImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED);

  expect(await deviceImagePicker.pickImage(source, 1600)).toEqual({ status: 'cancelled' });
});

test.each([true, false])('a refused camera reports canAskAgain = %s', async (canAskAgain) => {
  ExpoImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  const result = await deviceImagePicker.pickImage('camera', 1600);

  expect(result).toEqual({ status: 'denied', canAskAgain });
  expect(ExpoImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('refusing the storage permission of Android 9 counts as a refused camera', async () => {
  const rejection = Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  ExpoImagePicker.launchCameraAsync.mockRejectedValue(rejection);

  expect(await deviceImagePicker.pickImage('camera', 1600)).toMatchObject({ status: 'denied' });
});

test('the gallery does not ask for the camera permission', async () => {
  const result = await deviceImagePicker.pickImage('gallery', 1600);

  expect(result.status).toBe('picked');
  expect(ExpoImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
