import { chooseFile } from './chooseFile';

export function createPhotos() {
  return {
    async pickImage() {
      const image = await chooseFile('image/*');
      return image ? { status: 'picked', image } : { status: 'cancelled' };
    },

    // A File has no cached copy to delete.
    async discardImage() {},
  };
}
