import '../../test/native/mockDeviceLibraries';

import { pick, releaseSecureAccess } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

import { setPlatform } from '../../test/native/setPlatform';
import { createFiles } from './files';

const files = createFiles();

beforeEach(() => {
  FileSystem.exists.mockResolvedValue(true);
});

describe('shareTextFile', () => {
  const FILE = { name: 'pay 2027.csv', mimeType: 'text/csv', content: '月,手取り' };
  const PATH = '/container/tmp/exports/pay 2027.csv';

  beforeEach(() => {
    Share.open.mockResolvedValue({ success: true });
  });

  test('shares the written file by URL', async () => {
    expect(await files.shareTextFile(FILE)).toBe('shared');

    expect(FileSystem.writeFile).toHaveBeenCalledWith(PATH, '月,手取り');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///container/tmp/exports/pay%202027.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });

  test('writes a byte order mark as bytes', async () => {
    await files.shareTextFile({ ...FILE, content: '\uFEFF月' });

    expect(FileSystem.writeFile).toHaveBeenCalledWith(PATH, btoa('\xEF\xBB\xBF'), 'base64');
    expect(FileSystem.appendFile).toHaveBeenCalledWith(PATH, '月');
  });

  test('deletes the previous export and keeps the new one', async () => {
    await files.shareTextFile(FILE);

    expect(FileSystem.unlink.mock.calls).toEqual([['/container/tmp/exports']]);
    expect(FileSystem.unlink.mock.invocationCallOrder[0]).toBeLessThan(
      FileSystem.writeFile.mock.invocationCallOrder[0],
    );
  });

  test('reports a dismissed share sheet as cancelled', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });

    expect(await files.shareTextFile(FILE)).toBe('cancelled');
  });

  test('rejects without sharing when the write fails', async () => {
    FileSystem.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(files.shareTextFile(FILE)).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });
});

describe('pickTextFile', () => {
  const URI = 'content://documents/7';

  beforeEach(() => {
    pick.mockResolvedValue([{ uri: URI, name: 'backup.json', size: 2 }]);
    FileSystem.readFile.mockResolvedValue('{}');
  });

  test('opens the document without copying it', async () => {
    await files.pickTextFile();

    expect(pick).toHaveBeenCalledWith({ mode: 'open' });
  });

  test('gives the name and size before reading', async () => {
    expect(await files.pickTextFile()).toMatchObject({ name: 'backup.json', size: 2 });
    expect(FileSystem.readFile).not.toHaveBeenCalled();
  });

  test('asks the file system for a size that the picker lacks', async () => {
    pick.mockResolvedValue([{ uri: URI, name: 'backup.json', size: null }]);
    FileSystem.stat.mockResolvedValue({ size: 40 });

    expect(await files.pickTextFile()).toMatchObject({ size: 40 });
  });

  test('releases the document after reading it', async () => {
    const file = await files.pickTextFile();

    expect(await file.readText()).toBe('{}');
    expect(releaseSecureAccess).toHaveBeenCalledWith([URI]);
  });

  test('resolves with null on cancel', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await files.pickTextFile()).toBeNull();
  });

  test('rejects on any other error', async () => {
    pick.mockRejectedValue({ code: 'ASYNC_OP_IN_PROGRESS' });

    await expect(files.pickTextFile()).rejects.toEqual({ code: 'ASYNC_OP_IN_PROGRESS' });
  });
});

test.each([
  ['ios', '/container/tmp'],
  ['android', '/container/cache'],
])('clearCache on %s empties %s', async (platform, directory) => {
  setPlatform(platform);
  FileSystem.ls.mockResolvedValue(['exports', 'photo.jpg']);

  await files.clearCache();

  expect(FileSystem.unlink.mock.calls).toEqual([
    [`${directory}/exports`],
    [`${directory}/photo.jpg`],
  ]);
});
