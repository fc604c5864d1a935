import type { PasswordList } from '@daykeep/state/passwords';
import { IconTile, ListRow, RowGroup } from '@daykeep/ui';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';

export function PasswordCheckRow({ list }: { list: PasswordList }): ReactNode {
  const navigation = useAppNavigation();
  const weakCount = list.weakEntries.length;
  const reusedCount = list.reusedGroups.flat().length;
  const summary = [weakCount > 0 && `${weakCount} weak`, reusedCount > 0 && `${reusedCount} reused`]
    .filter(Boolean)
    .join(' · ');
  return (
    <RowGroup>
      <ListRow
        title="Password check"
        subtitle={summary || 'No weak or reused passwords'}
        leading={
          <IconTile
            icon={summary ? ShieldAlert : ShieldCheck}
            color={summary ? 'warning' : 'success'}
          />
        }
        hasChevron
        onPress={() => navigation.navigate('PasswordCheck')}
      />
    </RowGroup>
  );
}
