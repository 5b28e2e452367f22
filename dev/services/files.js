import { chooseFile } from './chooseFile';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

export function createFiles() {
  return {
    async shareTextFile({ name, mimeType, content }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
      link.download = name;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
      return 'shared';
    },

    async pickTextFile() {
      const file = await chooseFile('');
      return file && { name: file.name, size: file.size, readText: () => file.text() };
    },

    // Downloads and picked files leave no cached copy.
    async clearCache() {},
  };
}
