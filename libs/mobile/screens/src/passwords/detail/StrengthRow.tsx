import type { SecretKey } from '@daykeep/core/keys';
import { formatCount } from '@daykeep/domain/text';
import {
  countPasswordReuses,
  getEntryStrength,
  usePasswordList,
  type DecryptedEntry,
} from '@daykeep/state/passwords';
import { IconTile, ListRow, RowGroup } from '@daykeep/ui';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { STRENGTH_STYLES } from '../strengthStyles';

function describeReuse(reuseCount: number | null): string {
  if (reuseCount === null) return 'Checking…';
  if (reuseCount === 0) return 'Not used anywhere else';
  return `Also used in ${formatCount(reuseCount, 'other place')}`;
}

interface StrengthRowProps {
  entry: DecryptedEntry;
  vaultKey: SecretKey;
}

export function StrengthRow({ entry, vaultKey }: StrengthRowProps): ReactNode {
  const { check } = usePasswordList(vaultKey);
  const { record } = entry;
  const strength = getEntryStrength(entry);
  if (!strength) return null;
  const reuseCount = check && countPasswordReuses(check, record.id);
  const { label, color } = STRENGTH_STYLES[strength];
  const isSafe = strength === 'strong' && !reuseCount;
  return (
    <RowGroup>
      <ListRow
        title={label}
        subtitle={record.conflictOfId ? undefined : describeReuse(reuseCount)}
        leading={
          <IconTile
            icon={isSafe ? ShieldCheck : ShieldAlert}
            color={strength === 'strong' && !isSafe ? 'warning' : color}
          />
        }
      />
    </RowGroup>
  );
}
