import { launchImageLibrary, type ImagePickerResponse } from 'react-native-image-picker';
import { nativeImagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

function pickLogo(response: ImagePickerResponse) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return nativeImagePicker.pickLogo();
}

test('asks for an image of 600 px at most', async () => {
  await pickLogo({ didCancel: true });
  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxWidth: 600, maxHeight: 600, includeBase64: true }),
  );
});

test.each([
  ['image/png', 'iVBORw0KGgoAAAAN', 'image/png'],
  ['image/jpg', '/9j/4AAQSkZJRg==', 'image/jpeg'],
  ['image/webp', '/9j/4AAQSkZJRg==', 'image/jpeg'],
])('an asset of type %s with data %s becomes a data URI of type %s', async (type, base64, expectedType) => {
  expect(await pickLogo({ assets: [{ type, base64 }] })).toBe(`data:${expectedType};base64,${base64}`);
});

test('resolves with null on cancel', async () => {
  expect(await pickLogo({ didCancel: true })).toBeNull();
});

test('rejects on an error code', async () => {
  await expect(pickLogo({ errorCode: 'permission' })).rejects.toThrow('errorCode=permission');
});

test('rejects a GIF, which iOS does not downscale', async () => {
  await expect(pickLogo({ assets: [{ type: 'image/gif', base64: 'R0lGODlhAQABAA==' }] })).rejects.toThrow(
    'neither PNG nor JPEG',
  );
});
