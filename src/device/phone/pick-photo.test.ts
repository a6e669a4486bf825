import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { pickPhoto } from './pick-photo';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const picker = jest.mocked(ImagePicker);
const resize = jest.fn();
const saveAsync = jest.fn();

function mockLibraryPhoto(width: number, height: number) {
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic', width, height }],
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  saveAsync.mockResolvedValue({ uri: 'file:///photo.jpg' });
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    resize,
    renderAsync: async () => ({ saveAsync }),
  });
});

test('converts the chosen photo to a JPEG form part', async () => {
  mockLibraryPhoto(800, 600);
  expect(await pickPhoto('library')).toMatchObject({
    status: 'picked',
    photo: { formPart: { uri: 'file:///photo.jpg', type: 'image/jpeg' } },
  });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [800, 600, []],
])('limits the longer edge of a %i by %i photo', async (width, height, expectedCalls) => {
  mockLibraryPhoto(width, height);
  await pickPhoto('library');
  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('reports a cancelled picker', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhoto('library')).toEqual({ status: 'cancelled' });
});

test('reports a denied camera permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
  } as ImagePicker.CameraPermissionResponse);
  expect(await pickPhoto('camera')).toEqual({ status: 'denied' });
});

test('reports an image that cannot be converted', async () => {
  mockLibraryPhoto(800, 600);
  saveAsync.mockRejectedValue(new Error('Could not decode the image'));
  expect(await pickPhoto('library')).toEqual({ status: 'failed' });
});
