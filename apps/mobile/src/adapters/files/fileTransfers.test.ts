import * as NativeFs from '@dr.pogodin/react-native-fs';
import { downloadFile, uploadFile } from './fileTransfers';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  uploadFiles: jest.fn(),
  downloadFile: jest.fn(),
  stopUpload: jest.fn(),
  stopDownload: jest.fn(),
}));

const transfer = {
  url: 'https://daykeep.example/media/1',
  path: '/data/1',
  headers: { Authorization: 'Bearer token' },
};

function stubJob(promise) {
  jest.mocked(NativeFs.uploadFiles).mockReturnValue({ jobId: 1, promise });
  jest.mocked(NativeFs.downloadFile).mockReturnValue({ jobId: 1, promise });
}

function emitUploadProgress(jobId, totalBytesSent) {
  const [options] = jest.mocked(NativeFs.uploadFiles).mock.lastCall;
  options.progress({ jobId, totalBytesSent, totalBytesExpectedToSend: 100 });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  stubJob(new Promise(() => {}));
});

afterEach(() => jest.clearAllTimers());

test('an upload sends the file as a binary PUT body', async () => {
  stubJob(Promise.resolve({ statusCode: 204 }));

  await uploadFile(transfer);

  expect(jest.mocked(NativeFs.uploadFiles).mock.lastCall[0]).toMatchObject({
    method: 'PUT',
    binaryStreamOnly: true,
    headers: { Authorization: 'Bearer token', 'Content-Type': 'application/octet-stream' },
  });
});

test('a refused upload resolves to its status', async () => {
  stubJob(Promise.reject(Object.assign(new Error('Refused'), { result: { statusCode: 401 } })));

  expect(await uploadFile(transfer)).toBe(401);
});

test('an upload that ends without a status rejects', async () => {
  stubJob(Promise.resolve({ body: '' }));

  await expect(uploadFile(transfer)).rejects.toThrow('without an HTTP response');
});

test('an upload reports only its own progress', () => {
  const onProgress = jest.fn();
  void uploadFile({ ...transfer, onProgress });

  emitUploadProgress(2, 90);
  emitUploadProgress(1, 25);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('progress postpones the timeout', () => {
  void uploadFile(transfer);

  jest.advanceTimersByTime(29_000);
  emitUploadProgress(1, 25);
  jest.advanceTimersByTime(29_000);

  expect(NativeFs.stopUpload).not.toHaveBeenCalled();
});

test.each([
  ['upload', uploadFile, NativeFs.stopUpload],
  ['download', downloadFile, NativeFs.stopDownload],
])('a stalled %s is stopped after 30 seconds', async (_name, startTransfer, stopTransfer) => {
  const status = startTransfer(transfer);

  jest.advanceTimersByTime(30_000);

  await expect(status).rejects.toThrow('No progress for 30000 ms');
  expect(stopTransfer).toHaveBeenCalledWith(1);
});

test('a finished download leaves no timer', async () => {
  stubJob(Promise.resolve({ statusCode: 200 }));

  await downloadFile(transfer);

  expect(jest.getTimerCount()).toBe(0);
});
