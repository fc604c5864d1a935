import type { Formatter } from '@daykeep/state/environment';
import type { DeletedItem, DeletedItemType } from '@daykeep/state/settings';
import type { ColorName, IconComponent } from '@daykeep/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import KeyRound from 'lucide-react-native/icons/key-round';
import Layers from 'lucide-react-native/icons/layers';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat from 'lucide-react-native/icons/repeat';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import Tag from 'lucide-react-native/icons/tag';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';

export const DELETED_ITEM_KINDS: Record<
  DeletedItemType,
  { label: string; icon: IconComponent; color: ColorName }
> = {
  task: { label: 'Task', icon: SquareCheck, color: 'teal' },
  project: { label: 'Project', icon: Layers, color: 'teal' },
  event: { label: 'Event', icon: Calendar, color: 'indigo' },
  note: { label: 'Note', icon: NotebookPen, color: 'amber' },
  account: { label: 'Account', icon: Wallet, color: 'blue' },
  category: { label: 'Category', icon: Tag, color: 'blue' },
  budget: { label: 'Budget', icon: ChartPie, color: 'blue' },
  transaction: { label: 'Transaction', icon: Receipt, color: 'blue' },
  bill: { label: 'Bill', icon: CalendarClock, color: 'blue' },
  habit: { label: 'Habit', icon: Repeat, color: 'green' },
  goal: { label: 'Goal', icon: Target, color: 'green' },
  goalEntry: { label: 'Goal progress', icon: Target, color: 'green' },
  folder: { label: 'Folder', icon: Folder, color: 'secure' },
  document: { label: 'Document', icon: FileText, color: 'secure' },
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
