import type { GoalSource } from '@daykeep/domain/goals';
import { useRecord } from '@daykeep/state/app';
import { IconTile, ListRow, RowGroup } from '@daykeep/ui';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { openTab, useAppNavigation } from '../navigation/hooks';
import { openRecord } from '../navigation/openRecord';

/** Links to the account or project that a goal follows. */
export function GoalSourceRow({ source: { type, id } }: { source: GoalSource }): ReactNode {
  const navigation = useAppNavigation();
  const record = useRecord(type, id);
  if (!record) return null;
  const isAccount = type === 'account';
  return (
    <RowGroup>
      <ListRow
        title={record.name}
        subtitle={isAccount ? 'Follows this account’s balance' : 'Follows this project’s tasks'}
        leading={<IconTile icon={isAccount ? Wallet : FolderKanban} color="teal" />}
        hasChevron
        onPress={() =>
          isAccount ? openTab(navigation, 'FinanceTab') : openRecord(navigation, 'project', id)
        }
      />
    </RowGroup>
  );
}
