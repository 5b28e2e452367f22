import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

/** Returns the directory in which the camera and the photo picker write their files. */
export function getTemporaryDirectory() {
  // Dirs has no constant for tmp on iOS, which is a sibling of Documents in the app's container.
  return Platform.OS === 'ios' ? Dirs.DocumentDir.replace(/[^/]+\/?$/, 'tmp') : Dirs.CacheDir;
}

/** Deletes the file or directory at `path`, which may be a file:// URI. */
export async function deleteIfExists(path) {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}
