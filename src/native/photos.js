import { launchImageLibrary } from 'react-native-image-picker';

import { deleteIfExists } from './temporaryFiles';

const MAX_IMAGE_SIDE_PX = 3000;

// iOS labels HEIC data as image/jpg. It is re-encoded as JPEG only with these limits and this mode.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_IMAGE_SIDE_PX,
  maxHeight: MAX_IMAGE_SIDE_PX,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

function createFilePart(asset) {
  // Android refuses a FormData part without a type, and image/jpg is not a registered one.
  const type = !asset.type || asset.type === 'image/jpg' ? 'image/jpeg' : asset.type;
  // The cached copy's name is random, while asset.fileName can identify the user.
  return { uri: asset.uri, name: asset.uri.split('/').pop(), type };
}

export function createPhotos() {
  return {
    /** Resolves with { status: 'picked', image }, { status: 'cancelled' } or { status: 'denied' }. */
    async pickImage() {
      const response = await launchImageLibrary(PICKER_OPTIONS);
      if (response.didCancel) {
        return { status: 'cancelled' };
      }
      if (response.errorCode === 'permission') {
        return { status: 'denied' };
      }

      const asset = response.assets?.[0];
      if (!asset?.uri) {
        const reason = response.errorMessage ?? response.errorCode ?? 'no asset in the response';
        throw new Error(`The photo picker failed: ${reason}`);
      }
      return { status: 'picked', image: createFilePart(asset) };
    },

    /** Deletes the cached copy of a picked or captured image. */
    discardImage: image => deleteIfExists(image.uri),
  };
}
