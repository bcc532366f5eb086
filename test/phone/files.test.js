import { File, Paths } from 'expo-file-system';
import { files } from '../../device/files';

afterEach(() => jest.restoreAllMocks());

test('writes, appends, lists, reads by range and removes', async () => {
  await files.write('one/notes', 'first');
  await files.write('one/notes', 'ab');
  await files.append('one/notes', Uint8Array.of(99));
  await files.write('one/other', Uint8Array.of(1, 2));

  expect(await files.readText('one/notes')).toBe('abc');
  expect(await files.list('one')).toEqual(['notes', 'other']);
  expect(await files.folderBytes('one')).toBe(5);
  expect([...(await (await files.open('one/notes')).read(1, 10))]).toEqual([98, 99]);

  await files.remove('one/notes');
  expect(await files.readText('one/notes')).toBeNull();
  await files.removeFolder('one');
  expect(await files.open('one/other')).toBeNull();
});

test('a capture leaves the cache folder', async () => {
  const capture = new File(Paths.cache, 'capture.jpg');
  capture.write('photo');
  await files.adopt('media/kept', capture.uri);
  expect(await files.readText('media/kept')).toBe('photo');
  expect(new File(Paths.cache, 'capture.jpg').exists).toBe(false);
});

test('bytes that do not fit on the disk fail the write, and leave the old file', async () => {
  await files.write('full/tile', Uint8Array.of(1));
  jest.spyOn(File.prototype, 'open').mockReturnValue({
    writeBytes() {
      throw new Error('ENOSPC');
    },
    close() {},
  });
  await expect(files.write('full/tile', Uint8Array.of(2, 3))).rejects.toThrow('ENOSPC');
  await expect(files.append('full/tile', Uint8Array.of(4))).rejects.toThrow('ENOSPC');
  expect([...(await files.readBytes('full/tile'))]).toEqual([1]);
});

describe('a replacement that is cut off leaves one whole file', () => {
  const { write, moveSync } = File.prototype;

  async function expectAfterCut(path, text) {
    await expect(files.write(path, 'new text')).rejects.toThrow('cut off');
    jest.restoreAllMocks();
    expect(await files.list(path.split('/')[0])).toEqual(['draft']);
    expect(await files.readText(path)).toBe(text);
  }

  test('in mid-write, the old one', async () => {
    await files.write('writing/draft', 'old text');
    jest.spyOn(File.prototype, 'write').mockImplementation(function (text) {
      write.call(this, text.slice(0, 3));
      throw new Error('cut off');
    });
    await expectAfterCut('writing/draft', 'old text');
  });

  test('between deleting the old and moving the new, the new one', async () => {
    await files.write('moving/draft', 'old text');
    jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (target, options) {
      if (!target.exists) return moveSync.call(this, target, options);
      target.delete();
      throw new Error('cut off');
    });
    await expectAfterCut('moving/draft', 'new text');
  });
});
