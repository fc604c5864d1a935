import type { SearchableType } from '@daykeep/domain/search';
import type { ColorName, IconComponent } from '@daykeep/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Repeat from 'lucide-react-native/icons/repeat';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';

export const RESULT_KINDS: Record<
  SearchableType,
  { title: string; icon: IconComponent; color: ColorName }
> = {
  task: { title: 'Tasks', icon: SquareCheckBig, color: 'teal' },
  event: { title: 'Events', icon: CalendarDays, color: 'indigo' },
  note: { title: 'Notes', icon: FileText, color: 'amber' },
  transaction: { title: 'Transactions', icon: Wallet, color: 'blue' },
  goal: { title: 'Goals', icon: Target, color: 'pink' },
  habit: { title: 'Habits', icon: Repeat, color: 'green' },
  document: { title: 'Documents', icon: FolderLock, color: 'secure' },
};
