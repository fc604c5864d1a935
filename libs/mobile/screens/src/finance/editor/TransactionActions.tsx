import { getTransactionKind, type Transaction } from '@daykeep/domain/finance';
import { ActionSheet, HeaderButton, IconButton, type MenuAction } from '@daykeep/ui';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useDeleteWithUndo } from '../../common/useUndoableWrite';
import type { WriteAndClose } from '../../common/useWriteAndClose';
import { useAppNavigation } from '../../navigation/hooks';

interface TransactionActionsProps {
  transaction: Transaction | undefined;
  /** Undefined when the transaction cannot be split, or already is. */
  onSplit: (() => void) | undefined;
  writeAndClose: WriteAndClose;
}

/** The editor's header action: Split for a new transaction, a menu for a saved one. */
export function TransactionActions({
  transaction,
  onSplit,
  writeAndClose,
}: TransactionActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const [isMenuVisible, setMenuVisible] = useState(false);
  if (!transaction)
    return (
      onSplit && <HeaderButton label="Split" weight="regular" color="accent" onPress={onSplit} />
    );

  const actions: MenuAction[] = [];
  if (onSplit) actions.push({ label: 'Split across categories', icon: Split, onPress: onSplit });
  if (getTransactionKind(transaction) === 'expense') {
    actions.push({
      label: 'Record a refund',
      icon: Undo2,
      onPress: () =>
        navigation.replace('TransactionEditor', { refundedTransactionId: transaction.id }),
    });
  }
  actions.push({
    label: 'Delete transaction',
    icon: Trash,
    isDestructive: true,
    onPress: () =>
      writeAndClose(() => deleteWithUndo('transaction', transaction.id, 'Transaction deleted')),
  });
  return (
    <>
      <IconButton icon={Ellipsis} label="Transaction menu" onPress={() => setMenuVisible(true)} />
      <ActionSheet
        title="Transaction"
        actions={actions}
        isVisible={isMenuVisible}
        onClose={() => setMenuVisible(false)}
      />
    </>
  );
}
