import type { ReplacedKeyRecord } from '@daykeep/core/vault';
import { formatCount } from '@daykeep/domain/text';
import { useReplacedKeyRecords } from '@daykeep/state/vault';
import { Banner } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';

/** Returns text such as "3 passwords and 1 locked document". */
export function describeReplacedKeyRecords(records: readonly ReplacedKeyRecord[]): string {
  const passwordCount = records.filter(({ type }) => type === 'passwordEntry').length;
  const documentCount = records.length - passwordCount;
  return [
    passwordCount > 0 && formatCount(passwordCount, 'password'),
    documentCount > 0 && formatCount(documentCount, 'locked document'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function ReplacedKeyBanner({ type }: Pick<ReplacedKeyRecord, 'type'>): ReactNode {
  const navigation = useAppNavigation();
  const records = useReplacedKeyRecords().filter((record) => record.type === type);
  if (records.length === 0) return null;
  return (
    <Banner
      tone="warning"
      title={`${describeReplacedKeyRecords(records)} can’t be opened`}
      message="Saved before your app password was reset."
      action={{ label: 'Recover or delete', onPress: () => navigation.navigate('VaultRecovery') }}
    />
  );
}
