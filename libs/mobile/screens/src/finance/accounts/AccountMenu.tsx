import type { Account } from '@daykeep/domain/finance';
import { formatCount } from '@daykeep/domain/text';
import { useRecordRepository, useRuntime } from '@daykeep/state/app';
import { selectCountsByAccountId } from '@daykeep/state/finance';
import { ActionSheet, useConfirm } from '@daykeep/ui';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useDeleteWithUndo, useUndoableWrite } from '../../common/useUndoableWrite';
import { useAppNavigation } from '../../navigation/hooks';

interface AccountMenuProps {
  account: Account;
  isVisible: boolean;
  onClose: () => void;
}

export function AccountMenu({ account, ...sheetProps }: AccountMenuProps): ReactNode {
  const { id, name, archived } = account;
  const navigation = useAppNavigation();
  const { store } = useRuntime();
  const records = useRecordRepository();
  const confirm = useConfirm();
  const writeWithUndo = useUndoableWrite();
  const deleteWithUndo = useDeleteWithUndo();

  function toggleArchived(): void {
    writeWithUndo(archived ? 'Account reopened' : 'Account archived', () => {
      records.update('account', id, { archived: !archived });
      return () => records.update('account', id, { archived });
    });
  }

  async function deleteAccount(): Promise<void> {
    const transactionCount = selectCountsByAccountId(store.getState()).get(id) ?? 0;
    const isConfirmed =
      transactionCount === 0 ||
      (await confirm({
        title: `Delete ${name}?`,
        message: `Its balance leaves your net worth. Its ${formatCount(transactionCount, 'transaction')} will stay in your history and still count toward your budgets.`,
        confirmLabel: 'Delete account',
        isDestructive: true,
      }));
    if (isConfirmed && deleteWithUndo('account', id, 'Account deleted')) navigation.goBack();
  }

  const archiveAction = archived
    ? { label: 'Reopen account', icon: ArchiveRestore }
    : {
        label: 'Archive account',
        icon: Archive,
        description: 'Keeps its history and balance, and hides it when you add a transaction.',
      };
  const actions = [
    {
      label: 'Edit account',
      icon: Pencil,
      onPress: () => navigation.navigate('AccountEditor', { accountId: id }),
    },
    { ...archiveAction, onPress: toggleArchived },
    { label: 'Delete account', icon: Trash, isDestructive: true, onPress: deleteAccount },
  ];
  return <ActionSheet title={name} actions={actions} {...sheetProps} />;
}
