import { useRecord, useRuntime } from '@daykeep/state/app';
import { decryptPasswordEntry } from '@daykeep/state/passwords';
import type { ReactNode } from 'react';
import { MissingRecordScreen } from '../../common/MissingRecordScreen';
import type { ScreenProps } from '../../navigation/RouteTable';
import { useFirstValue } from '../../unlock/useFirstValue';
import { useVaultKey } from '../../unlock/useVaultKey';
import { VaultGate } from '../../unlock/VaultGate';
import { PasswordForm } from './PasswordForm';

export function PasswordEditorScreen({ route }: ScreenProps<'PasswordEditor'>): ReactNode {
  const entryId = route.params?.entryId;
  const { crypto } = useRuntime().services;
  const vaultKey = useVaultKey('passwords');
  const record = useRecord('passwordEntry', entryId);
  const loadedEntry = useFirstValue(() =>
    record && vaultKey ? decryptPasswordEntry(crypto, vaultKey, record) : null,
  );
  if (entryId && !loadedEntry) {
    return <VaultGate scope="passwords">{() => <MissingRecordScreen />}</VaultGate>;
  }
  return <PasswordForm loadedEntry={loadedEntry} />;
}
