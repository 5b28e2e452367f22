import '../../test/native/mockDeviceLibraries';

import { FileSystem } from 'react-native-file-access';
import { launchImageLibrary } from 'react-native-image-picker';

import { createPhotos } from './photos';

const URI = 'file:///container/tmp/4F2A.jpg';
const photos = createPhotos();

describe('pickImage', () => {
  test('passes the options that convert HEIC to JPEG', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    await photos.pickImage();

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      maxWidth: 3000,
      maxHeight: 3000,
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
  });

  test.each([
    ['image/png', 'image/png'],
    ['image/jpg', 'image/jpeg'],
    [undefined, 'image/jpeg'],
  ])('returns an asset of type %s as a file part of type %s', async (type, expectedType) => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: URI, fileName: '給与明細.jpg', type }],
    });

    expect(await photos.pickImage()).toEqual({
      status: 'picked',
      image: { uri: URI, name: '4F2A.jpg', type: expectedType },
    });
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
  ])('maps %j to %s', async (response, status) => {
    launchImageLibrary.mockResolvedValue(response);

    expect(await photos.pickImage()).toEqual({ status });
  });

  test.each([
    [{ errorCode: 'others', errorMessage: 'Activity error' }, 'Activity error'],
    [{ assets: [] }, 'no asset'],
  ])('rejects on %j', async (response, expectedMessage) => {
    launchImageLibrary.mockResolvedValue(response);

    await expect(photos.pickImage()).rejects.toThrow(expectedMessage);
  });
});

describe('discardImage', () => {
  test('deletes the cached copy', async () => {
    FileSystem.exists.mockResolvedValue(true);

    await photos.discardImage({ uri: URI });

    expect(FileSystem.unlink).toHaveBeenCalledWith(URI);
  });

  test('skips a copy that is already deleted', async () => {
    FileSystem.exists.mockResolvedValue(false);

    await photos.discardImage({ uri: URI });

    expect(FileSystem.unlink).not.toHaveBeenCalled();
  });
});
