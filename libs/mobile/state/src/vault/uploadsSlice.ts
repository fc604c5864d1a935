import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type UploadFailure = 'storageFull' | 'failed';

export interface UploadsState {
  activeUpload: { blobKey: string; percent: number } | null;
  /** Why the last pass over the queue left a blob behind. */
  failure: UploadFailure | null;
}

const initialState: UploadsState = { activeUpload: null, failure: null };

const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadProgressed(state, { payload }: PayloadAction<{ blobKey: string; percent: number }>) {
      // Assigned field by field, so that an unchanged percentage renders nothing.
      state.activeUpload = Object.assign(state.activeUpload ?? {}, payload);
    },
    uploadPassEnded(state, { payload }: PayloadAction<UploadFailure | null>) {
      state.activeUpload = null;
      state.failure = payload;
    },
  },
});

export const uploadsReducer = uploadsSlice.reducer;
export const { uploadProgressed, uploadPassEnded } = uploadsSlice.actions;
