import type { Clipboard } from '@daykeep/core/platform';
import { createAction } from '@reduxjs/toolkit';
import type { SagaIterator } from 'redux-saga';
import { call, delay, takeLatest } from 'redux-saga/effects';

export const SECRET_LIFETIME_MS = 30_000;

export const secretCopied = createAction('passwords/secretCopied');

/**
 * The system clears a secret while the app is in the background, but Android may defer that job.
 * This timer is exact in the foreground, and fires on the return to it.
 */
export function* clipboardSaga(clipboard: Clipboard): SagaIterator {
  yield takeLatest(secretCopied.type, function* clearSecretAfterLifetime(): SagaIterator {
    yield delay(SECRET_LIFETIME_MS);
    yield call(() => clipboard.clearSecret().catch(() => undefined));
  });
}
