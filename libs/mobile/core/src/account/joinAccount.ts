import { getApiErrorCode } from '@daykeep/api-client';
import { getRecordDefinition, type AnyRecord } from '@daykeep/domain/records';
import {
  copyFeatureSettings,
  createLocalDatabase,
  createSignInApi,
  deleteInactiveDatabase,
  replaceKeyBundle,
  storeSignIn,
  type LocalDatabase,
  type SignIn,
} from '../database';
import { enrollBiometrics, type Device } from '../device';
import { isKeyBundleAuthentic, signKeyBundle, type KeyBundle, type OwnerKeys } from '../keys';
import type { PlatformServices } from '../platform';
import { EARLIEST_TIME, type RecordEntry } from '../records';
import { throwIfAborted } from '../scheduling';
import { createRecordRekeyer, type RecordRekeyer } from './createRecordRekeyer';

/** `database` has no account and is fully loaded. */
export interface JoinContext {
  services: PlatformServices;
  device: Device;
  database: LocalDatabase;
}

export interface JoinPlan {
  signIn: SignIn;
  accountBundle: KeyBundle;
  /** The account has just taken this device's bundle, so it holds no records. */
  isAccountNew: boolean;
  /** Joining then needs the keys of both sides. */
  hasOtherKeys: boolean;
}

export interface JoinOptions {
  keys?: { device: OwnerKeys; account: OwnerKeys };
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Gives an empty account this device's bundle. Changes nothing on the device. */
export async function planJoin(
  { services, database }: JoinContext,
  signIn: SignIn,
): Promise<JoinPlan> {
  const { crypto, syncKey, keys } = database;
  const api = createSignInApi(services, signIn);
  let accountBundle = await api.getKeyBundle();
  if (!accountBundle) {
    const firstBundle = signKeyBundle(crypto, syncKey, { ...keys.get().bundle, revision: 1 });
    try {
      await api.putKeyBundle(firstBundle);
      return { signIn, accountBundle: firstBundle, isAccountNew: true, hasOtherKeys: false };
    } catch (error) {
      // Another device may have stored its bundle first.
      if (getApiErrorCode(error) !== 'key_revision_conflict') throw error;
      accountBundle = await api.getKeyBundle();
      if (!accountBundle) throw error;
    }
  }
  const hasOtherKeys = !isKeyBundleAuthentic(crypto, syncKey, accountBundle);
  return { signIn, accountBundle, isAccountNew: false, hasOtherKeys };
}

/**
 * Copies every record into a new database, as changes to upload, and activates it with one write.
 * After a rejection, an aborted `signal` or a crash, the active database is as it was.
 */
export async function joinAccount(
  context: JoinContext,
  plan: JoinPlan,
  options: JoinOptions = {},
): Promise<void> {
  const { services, device, database: source } = context;
  const { keys, signal } = options;
  // Checked before anything else: a later attempt may already be using the inactive database.
  throwIfAborted(signal);
  if (source.syncSettings.get().account) throw new Error(`${source.instanceId} has an account`);
  if (plan.hasOtherKeys && !keys) throw new Error('options.keys is required with hasOtherKeys');

  const syncKey = keys?.account.syncKey ?? source.syncKey;
  const target = await createLocalDatabase(services, device, plan.accountBundle, syncKey);
  try {
    await storeSignIn(target, plan.signIn);
    // Without re-keying, the device's vault key may still be in use when the account has another.
    target.keys.update(
      keys
        ? { replacedBundles: source.keys.get().replacedBundles }
        : replaceKeyBundle(source.keys.get(), plan.accountBundle),
    );
    await copyAndActivate(context, target, plan, options);
  } catch (error) {
    await deleteInactiveDatabase(services, device);
    throw error;
  }
  if (keys && device.settings.get().biometricEnabled) {
    await enrollBiometrics(services, device, keys.account.vaultKey);
  }
}

async function copyAndActivate(
  { device, database: source }: JoinContext,
  target: LocalDatabase,
  { isAccountNew }: JoinPlan,
  { keys, signal, onProgress }: JoinOptions,
): Promise<void> {
  const getSourceEntry = (id: string): RecordEntry | undefined => source.store.getEntry(id);
  const rekeyRecord: RecordRekeyer = keys
    ? createRecordRekeyer(source.crypto, keys.device, keys.account, getSourceEntry)
    : ({ record }) => record;

  function copyRecord(id: string): void {
    throwIfAborted(signal);
    const entry = getSourceEntry(id);
    if (!entry || entry.isPurged) return;
    const { type } = entry;
    let record: AnyRecord = rekeyRecord(entry);
    // With the earliest time, this profile loses to the account's and stays if there is none.
    if (type === 'profile' && !isAccountNew) record = { ...record, updatedAt: EARLIEST_TIME };
    const blobKey = getRecordDefinition(type).getBlobKey?.(record);
    if (blobKey) target.blobUploads.add(blobKey);
    target.store.writeEntry({
      type,
      record,
      pending: {
        baseVersionId: null,
        baseUpdatedAt: null,
        isFromBackup: entry.pending?.isFromBackup,
      },
    });
  }

  const editedIds = new Set<string>();
  const unsubscribe = source.store.subscribe((changes) => {
    for (const { previous, next } of changes) editedIds.add(((next ?? previous) as AnyRecord).id);
  });
  try {
    const entries = source.store.listLoadedEntries();
    await target.store.forEachInBatches(entries, ({ record }, index) => {
      copyRecord(record.id);
      onProgress?.((index + 1) / entries.length);
    });
  } finally {
    unsubscribe();
  }
  // Nothing is awaited from here on, so no edit can fall between the last copy and the switch.
  editedIds.forEach(copyRecord);
  copyFeatureSettings(source, target);
  device.settings.update({ activeInstanceId: target.instanceId });
  source.storage.close();
}
