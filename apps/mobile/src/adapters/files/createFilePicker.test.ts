import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createFilePicker } from './createFilePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const fileSystem = { temporaryDirectory: '/temporary', move: jest.fn(), remove: jest.fn() };
const filePicker = createFilePicker(fileSystem, () => 'uuid');
const lease = { uri: 'content://documents/1', name: '../Lease.pdf', type: 'application/pdf' };
const successfulCopy = [{ status: 'success', localUri: 'file:///cache/a%20b/document' }];

beforeEach(() => jest.resetAllMocks());

test('a document moves to a generated path in the temporary directory', async () => {
  jest.mocked(pick).mockResolvedValue([lease]);
  jest.mocked(keepLocalCopy).mockResolvedValue(successfulCopy);

  const result = await filePicker.pickFiles({ allowsMultiple: false });

  expect(fileSystem.move).toHaveBeenCalledWith('/cache/a b/document', '/temporary/uuid.pdf');
  expect(result.files).toEqual([
    { path: '/temporary/uuid.pdf', name: '../Lease.pdf', mimeType: 'application/pdf' },
  ]);
});

test('one failed copy fails the pick and removes the other copies', async () => {
  jest.mocked(pick).mockResolvedValue([lease, lease]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce(successfulCopy)
    .mockResolvedValueOnce([{ status: 'error', copyError: 'ENOSPC' }]);

  expect(await filePicker.pickFiles({ allowsMultiple: true })).toEqual({ outcome: 'failed' });
  expect(fileSystem.remove).toHaveBeenCalledWith('/temporary/uuid.pdf');
});

test('closing the document picker is a cancellation', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickFiles({ allowsMultiple: false })).toEqual({ outcome: 'cancelled' });
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'failed'],
])('the camera response %j is %s', async (response, expectedOutcome) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await filePicker.takePhoto()).toEqual({ outcome: expectedOutcome });
});

test('a JPEG photo has the registered MIME type', async () => {
  const photo = { uri: 'file:///tmp/1.jpg', fileName: '1.jpg', type: 'image/jpg' };
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [photo] });

  const result = await filePicker.pickPhoto();

  expect(result.files[0].mimeType).toBe('image/jpeg');
});
