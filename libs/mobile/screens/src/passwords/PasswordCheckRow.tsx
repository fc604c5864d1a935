import type { PasswordCheck } from '@daykeep/state/passwords';
import { IconTile, ListRow, RowGroup } from '@daykeep/ui';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';

function describeProblems({ weakEntries, reusedGroups }: PasswordCheck): string {
  const weakCount = weakEntries.length;
  const reusedCount = reusedGroups.flat().length;
  return [weakCount > 0 && `${weakCount} weak`, reusedCount > 0 && `${reusedCount} reused`]
    .filter(Boolean)
    .join(' · ');
}

/** `check` is null while the passwords are being checked. */
export function PasswordCheckRow({ check }: { check: PasswordCheck | null }): ReactNode {
  const navigation = useAppNavigation();
  const problems = check && describeProblems(check);
  return (
    <RowGroup>
      <ListRow
        title="Password check"
        subtitle={check ? problems || 'No weak or reused passwords' : 'Checking…'}
        leading={
          check ? (
            <IconTile
              icon={problems ? ShieldAlert : ShieldCheck}
              color={problems ? 'warning' : 'success'}
            />
          ) : (
            <IconTile icon={Shield} color="secure" />
          )
        }
        hasChevron
        onPress={() => navigation.navigate('PasswordCheck')}
      />
    </RowGroup>
  );
}
