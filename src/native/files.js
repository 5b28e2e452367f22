import { errorCodes, pick, releaseSecureAccess } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

import { deleteIfExists, getTemporaryDirectory } from './temporaryFiles';

const BYTE_ORDER_MARK = '\uFEFF';
const BYTE_ORDER_MARK_BASE64 = '77u/';

async function writeTextFile(path, content) {
  if (content.startsWith(BYTE_ORDER_MARK)) {
    // Written as bytes: the conversion to NSString can drop a leading mark, which Excel needs.
    await FileSystem.writeFile(path, BYTE_ORDER_MARK_BASE64, 'base64');
    await FileSystem.appendFile(path, content.slice(BYTE_ORDER_MARK.length));
  } else {
    await FileSystem.writeFile(path, content);
  }
}

async function pickDocument() {
  try {
    // 'open' reads in place, where 'import' leaves a copy on iOS. There is no type filter, because
    // Android's document providers disagree on the MIME type of JSON.
    const [document] = await pick({ mode: 'open' });
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export function createFiles() {
  return {
    /**
     * Opens the share sheet and resolves with 'shared' or 'cancelled'. On Android 'cancelled' also
     * follows a completed share when the receiving app returns no result.
     */
    async shareTextFile({ name, mimeType, content }) {
      // The receiving app may read the file after the sheet closes, so the next export deletes it.
      const directory = `${getTemporaryDirectory()}/exports`;
      await deleteIfExists(directory);
      await FileSystem.mkdir(directory);

      const path = `${directory}/${name}`;
      await writeTextFile(path, content);
      const { success } = await Share.open({
        url: `file://${encodeURI(path)}`,
        type: mimeType,
        failOnCancel: false,
      });
      return success ? 'shared' : 'cancelled';
    },

    /** Resolves with { name, size, readText }, or null on cancel. `readText` can be called once. */
    async pickTextFile() {
      const document = await pickDocument();
      if (!document) {
        return null;
      }

      const { uri, name, size } = document;
      return {
        name: name ?? '',
        size: size ?? (await FileSystem.stat(uri)).size,
        readText: () => FileSystem.readFile(uri).finally(() => releaseSecureAccess([uri])),
      };
    },

    /** Deletes the last export and any photo that an interrupted scan left behind. */
    async clearCache() {
      const directory = getTemporaryDirectory();
      const entryNames = await FileSystem.ls(directory);
      await Promise.all(entryNames.map(entryName => deleteIfExists(`${directory}/${entryName}`)));
    },
  };
}
