import { chooseFile } from './chooseFile';

/** Gives `file` the `uri` that the phone's images have, so that the app can display it. */
export function attachImageUri(file) {
  return Object.assign(file, { uri: URL.createObjectURL(file) });
}

export function createPhotos() {
  return {
    async pickImage() {
      const file = await chooseFile('image/*');
      return file ? { status: 'picked', image: attachImageUri(file) } : { status: 'cancelled' };
    },

    // A File has no cached copy to delete.
    async discardImage() {},
  };
}
