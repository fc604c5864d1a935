import type { SecretKey } from '@daykeep/core/keys';
import { recoverRecords, unlockWithBiometrics, type ReplacedKeyRecord } from '@daykeep/core/vault';
import { useRuntime } from '@daykeep/state/app';
import { useDeviceSettings, useStoredValue } from '@daykeep/state/device';
import { deleteDocument, useReplacedKeyRecords } from '@daykeep/state/vault';
import { Banner, Button, EmptyState, FormBody, Screen, Text, useConfirm } from '@daykeep/ui';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { AppPasswordForm } from '../common/AppPasswordForm';
import { getWriteErrorMessage } from '../common/useAttemptWrite';
import { useBackAction } from '../navigation/hooks';
import { BiometricButton } from './BiometricButton';
import { describeReplacedKeyRecords } from './ReplacedKeyBanner';
import { VaultGate } from './VaultGate';

/** Recovers or deletes what was encrypted with a vault key that a password reset replaced. */
export function VaultRecoveryScreen(): ReactNode {
  const back = useBackAction();
  const records = useReplacedKeyRecords();
  return (
    <VaultGate scope="passwords">
      {(currentKey) => (
        <Screen header={{ title: 'Recover items', back }}>
          <FormBody>
            {records.length > 0 ? (
              <RecoveryOptions records={records} currentKey={currentKey} />
            ) : (
              <EmptyState
                icon={ShieldCheck}
                color="success"
                title="Nothing left to recover"
                message="Everything here opens with your current app password."
                action={{ label: 'Done', onPress: back.onPress }}
              />
            )}
          </FormBody>
        </Screen>
      )}
    </VaultGate>
  );
}

interface RecoveryOptionsProps {
  records: ReplacedKeyRecord[];
  currentKey: SecretKey;
}

function RecoveryOptions({ records, currentKey }: RecoveryOptionsProps): ReactNode {
  const runtime = useRuntime();
  const { database } = runtime;
  const confirm = useConfirm();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isKeyInUse = (keyId: string | null): boolean =>
    records.some(({ vaultKeyId }) => vaultKeyId === keyId);
  const bundles = useStoredValue(database.keys).replacedBundles.filter(({ vaultKeyId }) =>
    isKeyInUse(vaultKeyId),
  );
  const { biometricVaultKeyId } = useDeviceSettings();
  const description = describeReplacedKeyRecords(records);

  function runWrites(writes: Promise<void>): Promise<void> {
    setErrorMessage(null);
    return writes.catch((error: unknown) => setErrorMessage(getWriteErrorMessage(error)));
  }

  function recoverWithKey(replacedKey: SecretKey): Promise<void> {
    return runWrites(recoverRecords(database, records, { replacedKey, currentKey }));
  }

  async function recoverWithBiometrics(vaultKeyId: string): Promise<void> {
    const result = await unlockWithBiometrics(runtime, vaultKeyId, 'Recover your items');
    if (result.outcome === 'succeeded') await recoverWithKey(result.vaultKey);
  }

  async function deleteRecords(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${description}?`,
      message: 'This deletes them on all your phones, including any that could still open them.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runWrites(
      database.store.forEachInBatches(records, ({ type, id }) =>
        type === 'document'
          ? deleteDocument(database.records, id)
          : database.records.remove(type, id),
      ),
    );
  }

  return (
    <>
      <Text color="textMuted">
        {`You saved ${description} before your app password was reset. `}
        {bundles.length > 0
          ? 'Enter the earlier password to move them to the new one.'
          : 'To recover them, open this screen on a phone that you used before the reset.'}
      </Text>
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      {bundles.map((bundle, index) => (
        <AppPasswordForm
          key={bundle.vaultKeyId}
          bundle={bundle}
          label={
            bundles.length > 1 ? `App password before reset ${index + 1}` : 'Earlier app password'
          }
          submitLabel="Recover"
          onVerified={({ vaultKey }) => recoverWithKey(vaultKey)}
        />
      ))}
      {biometricVaultKeyId && isKeyInUse(biometricVaultKeyId) && (
        <BiometricButton
          vaultKeyId={biometricVaultKeyId}
          onPress={() => recoverWithBiometrics(biometricVaultKeyId)}
        />
      )}
      <Button label="Delete them" variant="text" color="danger" onPress={deleteRecords} />
    </>
  );
}
