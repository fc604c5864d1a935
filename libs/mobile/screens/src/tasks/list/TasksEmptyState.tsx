import type { Task } from '@daykeep/domain/tasks';
import { useAppSelector } from '@daykeep/state/app';
import { selectRecordCount } from '@daykeep/state/records';
import { EmptyState } from '@daykeep/ui';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Play from 'lucide-react-native/icons/play';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactNode } from 'react';
import { ImportLink } from '../../common/ImportLink';
import { useAppNavigation } from '../../navigation/hooks';

const CONTENT_BY_STATUS = {
  todo: { icon: CircleCheckBig, title: 'Nothing to do', message: 'Add your next task below.' },
  doing: {
    icon: Play,
    title: 'Nothing in progress',
    message: 'Swipe a task to the left and tap Start when you begin it.',
  },
  done: {
    icon: CircleCheckBig,
    title: 'Nothing done yet',
    message: 'Tasks that you tick off are kept here.',
  },
};

export function TasksEmptyState({ status }: { status: Task['status'] }): ReactNode {
  const navigation = useAppNavigation();
  const hasTasks = useAppSelector((state) => selectRecordCount(state, 'task') > 0);
  if (hasTasks || status !== 'todo')
    return <EmptyState color="teal" {...CONTENT_BY_STATUS[status]} />;
  return (
    <EmptyState
      icon={SquareCheckBig}
      color="teal"
      title="No tasks yet"
      message="Type one below as you would say it, like “Pay rent friday 9am”."
      action={{ label: 'New task', onPress: () => navigation.navigate('TaskEditor') }}
    >
      <ImportLink kind="tasks" />
    </EmptyState>
  );
}
