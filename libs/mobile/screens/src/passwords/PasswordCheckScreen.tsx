import type { SecretKey } from '@daykeep/core/keys';
import { usePasswordList, type DecryptedEntry, type PasswordCheck } from '@daykeep/state/passwords';
import {
  EmptyState,
  Screen,
  SectionListBody,
  SkeletonRows,
  Text,
  type ListSection,
} from '@daykeep/ui';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMemo, type ReactNode } from 'react';
import { useBackAction } from '../navigation/hooks';
import { VaultGate } from '../unlock/VaultGate';
import { getEntryKey, renderPasswordRow } from './PasswordRow';

export function PasswordCheckScreen(): ReactNode {
  return (
    <VaultGate scope="passwords">
      {(vaultKey) => <PasswordCheckView vaultKey={vaultKey} />}
    </VaultGate>
  );
}

function createSections({
  weakEntries,
  reusedGroups,
}: PasswordCheck): ListSection<DecryptedEntry>[] {
  return [
    { key: 'weak', title: 'Easy to guess', tone: 'danger', items: weakEntries },
    ...reusedGroups.map((items, index) => ({
      key: `reused-${index}`,
      title: `Same password in ${items.length} places`,
      tone: 'warning' as const,
      items,
    })),
  ];
}

function PasswordCheckView({ vaultKey }: { vaultKey: SecretKey }): ReactNode {
  const back = useBackAction();
  const { check } = usePasswordList(vaultKey);
  const sections = useMemo(() => (check ? createSections(check) : []), [check]);
  return (
    <Screen header={{ title: 'Password check', back }}>
      <SectionListBody
        sections={sections}
        getKey={getEntryKey}
        renderItem={renderPasswordRow}
        header={
          <Text variant="small" color="textMuted">
            Checked on this phone. Nothing is sent anywhere.
          </Text>
        }
        empty={
          check ? (
            <EmptyState icon={ShieldCheck} color="success" title="No weak or reused passwords" />
          ) : (
            <SkeletonRows />
          )
        }
      />
    </Screen>
  );
}
