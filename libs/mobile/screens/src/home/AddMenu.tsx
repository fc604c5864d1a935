import { ActionSheet } from '@daykeep/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import KeyRound from 'lucide-react-native/icons/key-round';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Repeat from 'lucide-react-native/icons/repeat';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';

const ADD_TARGETS = [
  { label: 'Task', icon: SquareCheckBig, routeName: 'TaskEditor' },
  { label: 'Event', icon: CalendarDays, routeName: 'EventEditor' },
  { label: 'Transaction', icon: Wallet, routeName: 'TransactionEditor' },
  { label: 'Note', icon: NotebookPen, routeName: 'NoteEditor' },
  { label: 'Habit', icon: Repeat, routeName: 'HabitEditor' },
  { label: 'Goal', icon: Target, routeName: 'GoalEditor' },
  { label: 'Document', icon: FolderLock, routeName: 'DocumentEditor' },
  { label: 'Password', icon: KeyRound, routeName: 'PasswordEditor' },
] as const;

export function AddMenu(props: { isVisible: boolean; onClose: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const actions = ADD_TARGETS.map(({ routeName, ...action }) => ({
    ...action,
    onPress: () => navigation.navigate(routeName),
  }));
  return <ActionSheet title="Add" actions={actions} {...props} />;
}
