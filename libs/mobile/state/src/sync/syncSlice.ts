import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SyncStatus =
  /** There is no account, or sync is turned off. */
  | 'disabled'
  | 'syncing'
  | 'synced'
  | 'offline'
  | 'signInRequired'
  | 'accountDeleted'
  | 'storageFull'
  /** The records are synced, but a restored server needs a code to take the app password. */
  | 'codeRequired'
  | 'failed';

export interface SyncSliceState {
  status: SyncStatus;
  /** The outcome of the last cycle. Unlike `status`, it holds while the next one runs. */
  lastOutcome: SyncStatus;
  pendingRecordCount: number;
  /** The progress of a download of several pages, or 0. */
  pulledRecordCount: number;
}

const initialState: SyncSliceState = {
  status: 'disabled',
  lastOutcome: 'disabled',
  pendingRecordCount: 0,
  pulledRecordCount: 0,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged(state, { payload }: PayloadAction<SyncStatus>) {
      state.status = payload;
      if (payload !== 'syncing') state.lastOutcome = payload;
      state.pulledRecordCount = 0;
    },
    pullProgressed(state, { payload }: PayloadAction<number>) {
      state.pulledRecordCount = payload;
    },
    pendingRecordsCounted(state, { payload }: PayloadAction<number>) {
      state.pendingRecordCount = payload;
    },
    /** Asks the sync saga for a cycle now. */
    syncRequested() {},
  },
});

export const syncReducer = syncSlice.reducer;
export const { syncStatusChanged, pullProgressed, pendingRecordsCounted, syncRequested } =
  syncSlice.actions;

export const selectSync = (state: { sync: SyncSliceState }): SyncSliceState => state.sync;
