import { emptyTemporaryDirectory, removeUnreferencedBlobs } from '@daykeep/core/files';
import { buffers, eventChannel, type SagaIterator } from 'redux-saga';
import { actionChannel, call, delay, fork, race, take } from 'redux-saga/effects';
import type { Runtime } from '../app/Runtime';
import { clipboardSaga } from '../passwords/clipboardSaga';
import { getRetryDelayMs, syncRequested } from '../sync';
import { uploadQueuedBlobs } from './uploadQueuedBlobs';
import type { UploadFailure } from './uploadsSlice';

/** Never throws, and must not be restarted: the clean-up would remove a draft's picked file. */
export function* vaultSaga(runtime: Runtime): SagaIterator {
  yield fork(clipboardSaga, runtime.services.clipboard);
  yield call(cleanUpFiles, runtime);
  yield call(runUploader, runtime);
}

async function cleanUpFiles(runtime: Runtime): Promise<void> {
  // Whatever cannot be removed now is tried again at the next start.
  await Promise.allSettled([
    emptyTemporaryDirectory(runtime.services.fileSystem),
    removeUnreferencedBlobs(runtime),
  ]);
}

function* runUploader(runtime: Runtime): SagaIterator {
  const { blobUploads } = runtime.database;
  // A sync is requested on reconnect, on foreground and when sync is turned on.
  const syncRequests = yield actionChannel(syncRequested.type, buffers.sliding(1));
  const queueChanges = eventChannel<true>(
    (emit) => blobUploads.subscribe(() => emit(true)),
    buffers.sliding(1),
  );
  let failureCount = 0;
  try {
    for (;;) {
      const failure: UploadFailure | null = yield call(
        uploadQueuedBlobs,
        runtime,
        runtime.store.dispatch,
      );
      failureCount = failure ? failureCount + 1 : 0;
      const retry = failure ? [delay(getRetryDelayMs(failureCount, Math.random()))] : [];
      yield race([take(syncRequests), take(queueChanges), ...retry]);
    }
  } finally {
    queueChanges.close();
  }
}
