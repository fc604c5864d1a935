import type { BillOccurrence } from '@daykeep/domain/bills';
import { useRecordRepository, useToday } from '@daykeep/state/app';
import {
  getSettlementIds,
  payBillOccurrence,
  setBillOccurrenceSkipped,
} from '@daykeep/state/bills';
import type { MenuAction } from '@daykeep/ui';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useDeleteWithUndo, useUndoableWrite } from '../common/useUndoableWrite';
import { useAppNavigation } from '../navigation/hooks';
import { openRecord } from '../navigation/openRecord';
import { BILL_LABELS } from './billLabels';

interface OccurrenceActions {
  recordPayment: () => void;
  menuActions: MenuAction[];
}

export function useOccurrenceActions({ bill, date, status }: BillOccurrence): OccurrenceActions {
  const navigation = useAppNavigation();
  const records = useRecordRepository();
  const today = useToday();
  const writeWithUndo = useUndoableWrite();
  const deleteWithUndo = useDeleteWithUndo();
  const labels = BILL_LABELS[bill.type];
  const { paymentId } = getSettlementIds(records, bill, date);

  function recordPayment(): void {
    writeWithUndo(`${bill.title} ${labels.paid.toLowerCase()}`, () =>
      payBillOccurrence(records, bill, date, today),
    );
  }

  function setSkipped(isSkipped: boolean): void {
    writeWithUndo(`${bill.title} ${isSkipped ? 'skipped' : 'is due again'}`, () =>
      setBillOccurrenceSkipped(records, bill, date, isSkipped),
    );
  }

  const actionsByStatus = {
    open: [
      { label: labels.record, icon: Check, onPress: recordPayment },
      { label: 'Skip this one', icon: SkipForward, onPress: () => setSkipped(true) },
    ],
    paid: [
      {
        label: 'Open transaction',
        icon: ReceiptText,
        onPress: () => openRecord(navigation, 'transaction', paymentId),
      },
      {
        label: `Mark as not ${labels.paid.toLowerCase()}`,
        description: 'Deletes its transaction',
        icon: Undo2,
        onPress: () => deleteWithUndo('transaction', paymentId, 'Transaction deleted'),
      },
    ],
    skipped: [{ label: 'Don’t skip', icon: Undo2, onPress: () => setSkipped(false) }],
  };
  const editAction = {
    label: `Edit ${labels.noun.toLowerCase()}`,
    icon: Pencil,
    onPress: () => openRecord(navigation, 'bill', bill.id),
  };
  return { recordPayment, menuActions: [...actionsByStatus[status], editAction] };
}
