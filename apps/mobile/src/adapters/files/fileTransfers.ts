import type { FileTransfer } from '@daykeep/core/platform';
import * as NativeFs from '@dr.pogodin/react-native-fs';
import { createIdleTimeout } from './createIdleTimeout';

// The library never settles a stalled upload on Android, or a resumable download on iOS.
const IDLE_TIMEOUT_MS = 30_000;
const PROGRESS_INTERVAL_MS = 100;
const CONTENT_TYPE = 'application/octet-stream';

/** The library rejects an upload whose status is 400 or above, and attaches the response. */
function recoverUploadResult(error: { result?: NativeFs.UploadResultT }): NativeFs.UploadResultT {
  if (error.result) return error.result;
  throw error;
}

export async function uploadFile(transfer: FileTransfer): Promise<number> {
  const { url, path, headers, onProgress } = transfer;
  const job = NativeFs.uploadFiles({
    toUrl: url,
    method: 'PUT',
    binaryStreamOnly: true,
    headers: { ...headers, 'Content-Type': CONTENT_TYPE },
    files: [{ filename: 'blob', filepath: path, filetype: CONTENT_TYPE }],
    progress({ jobId, totalBytesSent, totalBytesExpectedToSend }) {
      // The callback receives the events of every upload.
      if (jobId !== job.jobId) return;
      timeout.restart();
      if (totalBytesExpectedToSend > 0) onProgress?.(totalBytesSent / totalBytesExpectedToSend);
    },
  });
  const timeout = createIdleTimeout(IDLE_TIMEOUT_MS, () => NativeFs.stopUpload(job.jobId));

  const { statusCode } = await Promise.race([
    job.promise.catch(recoverUploadResult),
    timeout.expiration,
  ]).finally(timeout.cancel);
  // On iOS a network failure resolves, with no status.
  if (!statusCode) throw new Error('The upload ended without an HTTP response');
  return statusCode;
}

export async function downloadFile(transfer: FileTransfer): Promise<number> {
  const { url, path, headers, onProgress } = transfer;
  const job = NativeFs.downloadFile({
    fromUrl: url,
    toFile: path,
    headers,
    cacheable: false,
    connectionTimeout: IDLE_TIMEOUT_MS,
    readTimeout: IDLE_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    progress({ bytesWritten, contentLength }) {
      timeout.restart();
      // contentLength is -1 for a chunked response.
      if (contentLength > 0) onProgress?.(bytesWritten / contentLength);
    },
  });
  const timeout = createIdleTimeout(IDLE_TIMEOUT_MS, () => NativeFs.stopDownload(job.jobId));

  const result = await Promise.race([job.promise, timeout.expiration]).finally(timeout.cancel);
  return result.statusCode;
}
