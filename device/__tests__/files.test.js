import { createFakeFiles } from '../../dev/fakes/files';
import { createMemoryFileStore } from '../../dev/testing/memoryFileStore';
import { files as deviceFiles } from '../files';

const PATH = 'cache/test/nested/first.jpg';
const OTHER_PATH = 'document/test/Norrgärdet.jpg';

test('resolves a path under its root directory', () => {
  expect(deviceFiles.getUri('document/photos/a.jpg')).toBe('file:///mock/document/photos/a.jpg');
});

test('reports the available disk space', () => {
  expect(deviceFiles.getAvailableBytes()).toBe(500_000_000);
});

describe.each([
  ['the adapter', deviceFiles],
  ['its fake', createFakeFiles(createMemoryFileStore())],
])('%s', (_, files) => {
  beforeEach(async () => {
    await files.deleteDirectory('cache/test');
    await files.deleteDirectory('document/test');
    await files.writeBase64(PATH, 'AQID');
  });

  test('stores base64 as bytes', async () => {
    expect([await files.getSize(PATH), await files.readBase64(PATH)]).toEqual([3, 'AQID']);
  });

  test('reads in chunks until an empty one', async () => {
    const reader = await files.openReader(PATH);
    const readChunk = async () => [...(await reader.readBytes(2))];

    expect([await readChunk(), await readChunk(), await readChunk()]).toEqual([[1, 2], [3], []]);
  });

  test('appends each written chunk', async () => {
    const writer = await files.openWriter(OTHER_PATH);

    await writer.writeBytes(new Uint8Array([1]));
    await writer.writeBytes(new Uint8Array([2, 3]));
    await writer.close();

    expect(await files.readBase64(OTHER_PATH)).toBe('AQID');
  });

  test.each([
    ['moveFromUri', false],
    ['copyFromUri', true],
  ])('%s fills a new directory, and keeps the source: %s', async (methodName, isSourceKept) => {
    await files[methodName](files.getUri(PATH), OTHER_PATH);

    expect(await files.readBase64(OTHER_PATH)).toBe('AQID');
    expect(await files.hasFile(PATH)).toBe(isSourceKept);
  });

  test('never overwrites a file', async () => {
    await files.writeBase64(OTHER_PATH, 'BAUG');

    await expect(files.writeBase64(PATH, 'BAUG')).rejects.toThrow('exists');
    await expect(files.openWriter(PATH)).rejects.toThrow('exists');
    await expect(files.moveFromUri(files.getUri(OTHER_PATH), PATH)).rejects.toThrow('exists');
    expect(await files.readBase64(PATH)).toBe('AQID');
  });

  test('rejects deleting a file that is already deleted', async () => {
    await files.deleteFile(PATH);

    await expect(files.deleteFile(PATH)).rejects.toThrow('does not exist');
  });
});
