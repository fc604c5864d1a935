import type { Formatter } from '@daykeep/state/environment';
import type { DeletedItem, DeletedItemType } from '@daykeep/state/settings';
import type { ColorName, IconComponent } from '@daykeep/ui';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Folder from 'lucide-react-native/icons/folder';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import Tag from 'lucide-react-native/icons/tag';
import Wallet from 'lucide-react-native/icons/wallet';
import { RESULT_KINDS } from '../search/resultKinds';

export const DELETED_ITEM_KINDS: Record<
  DeletedItemType,
  { label: string; icon: IconComponent; color: ColorName }
> = {
  task: { ...RESULT_KINDS.task, label: 'Task' },
  project: { label: 'Project', icon: Layers, color: 'teal' },
  event: { ...RESULT_KINDS.event, label: 'Event' },
  note: { ...RESULT_KINDS.note, label: 'Note' },
  account: { label: 'Account', icon: Wallet, color: 'blue' },
  category: { label: 'Category', icon: Tag, color: 'blue' },
  budget: { label: 'Budget', icon: ChartPie, color: 'blue' },
  transaction: { ...RESULT_KINDS.transaction, label: 'Transaction' },
  bill: { label: 'Bill', icon: CalendarClock, color: 'blue' },
  habit: { ...RESULT_KINDS.habit, label: 'Habit' },
  goal: { ...RESULT_KINDS.goal, label: 'Goal' },
  goalEntry: { ...RESULT_KINDS.goal, label: 'Goal progress' },
  folder: { label: 'Folder', icon: Folder, color: 'secure' },
  document: { ...RESULT_KINDS.document, label: 'Document' },
  passwordEntry: { label: 'Password', icon: KeyRound, color: 'secure' },
};

/** `parentName` is the name of the item's account, category or goal. */
export function getDeletedItemTitle(
  { type, record }: DeletedItem,
  parentName: string | undefined,
  { formatDate, formatMoney, formatNumber }: Formatter,
): string {
  const joinParts = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' · ');
  switch (type) {
    case 'passwordEntry':
      // Its title is encrypted with the vault key.
      return 'Saved password';
    case 'project':
    case 'account':
    case 'category':
    case 'folder':
      return record.name;
    case 'budget':
      return joinParts(parentName, formatDate(record.month, 'monthYear'));
    case 'transaction':
      return joinParts(
        record.note || parentName,
        formatMoney(record.amountCents),
        formatDate(record.date, 'dayMonth'),
      );
    case 'goalEntry':
      return joinParts(
        parentName,
        formatNumber(record.amount),
        formatDate(record.date, 'dayMonth'),
      );
    default:
      return record.title;
  }
}
