import type { Owner } from '../database/owners';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { pushEnvelopeSchema, type PullResponse, type PushResponse } from '../schemas/sync';
import { MAX_PUSH_RECORD_COUNT } from '../sync/limits';
import { rejectRecord } from '../sync/planPush';

function getClaimedId(item: unknown): string {
  const hasId = typeof item === 'object' && item !== null && 'id' in item;
  return hasId && typeof item.id === 'string' ? item.id : '';
}

/** Validates each item separately, so that a malformed one never fails the batch. */
export async function pushRecords(
  { syncStorage }: Dependencies,
  owner: Owner,
  items: unknown[],
): Promise<PushResponse> {
  if (items.length > MAX_PUSH_RECORD_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `A push holds at most ${MAX_PUSH_RECORD_COUNT} records.`,
    );
  }
  const envelopes = items.map((item) => pushEnvelopeSchema.safeParse(item).data);
  const response = await syncStorage.push(
    owner,
    envelopes.filter((envelope) => envelope !== undefined),
  );

  let resultIndex = 0;
  const results = items.map((item, index) => {
    const result = envelopes[index] && response.results[resultIndex++];
    return result ?? rejectRecord(getClaimedId(item), 'invalid_record');
  });
  return { ...response, results };
}

export async function pullRecords(
  { syncStorage }: Dependencies,
  owner: Owner,
  since: number,
): Promise<PullResponse> {
  const page = await syncStorage.pull(owner, since);
  return { ...page, keyRevision: owner.keyBundle?.revision ?? 0 };
}
