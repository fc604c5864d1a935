import * as NativeFs from '@dr.pogodin/react-native-fs';
import { nodeCryptoService } from '../../../../../dev/fakes/nodeCryptoService';
import { createFileSystem } from './createFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: async () => ({ size: 10 }),
  exists: async () => false,
  read: jest.fn(async () => 'AQI='),
  readFile: async () => 'AQI=',
  unlink: jest.fn(),
}));

const fileSystem = createFileSystem(nodeCryptoService);

test('readRange stops at the end of the file', async () => {
  const bytes = await fileSystem.readRange('/data/1', 8, 1024);

  expect(NativeFs.read).toHaveBeenLastCalledWith('/data/1', 2, 8, 'base64');
  expect([...bytes]).toEqual([1, 2]);
});

test('readRange returns no bytes at the end of the file', async () => {
  expect(await fileSystem.readRange('/data/1', 10, 1024)).toHaveLength(0);
});

test('remove ignores an absent path', async () => {
  await fileSystem.remove('/data/1');

  expect(NativeFs.unlink).not.toHaveBeenCalled();
});

test.each([
  ['/cache/Scan #1.png', 'file:///cache/Scan%20%231.png'],
  ['/cache/scan', 'data:application/octet-stream;base64,AQI='],
])('the image URI of %s is %s', async (path, expectedUri) => {
  expect(await fileSystem.getImageUri(path)).toBe(expectedUri);
});
