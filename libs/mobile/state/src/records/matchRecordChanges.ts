import type { RecordType } from '@daykeep/domain/records';
import type { Action } from '@reduxjs/toolkit';
import { recordsChanged } from './recordsSlice';

/** Returns a saga pattern for edits and pulls that change a record of one of `types`. */
export function matchRecordChanges(types: readonly RecordType[]): (action: Action) => boolean {
  return (action) =>
    recordsChanged.match(action) && action.payload.some(({ type }) => types.includes(type));
}
