import { usePlatformServices } from '@daykeep/core/platform';
import { taskDraftSchema, type TaskDraft } from '@daykeep/domain/tasks';
import { useRecordRepository } from '@daykeep/state/app';
import { createTask } from '@daykeep/state/tasks';
import { IconButton, TextField } from '@daykeep/ui';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useUndoableWrite } from '../../common/useUndoableWrite';
import { useAppNavigation } from '../../navigation/hooks';
import { QuickAddChips } from './QuickAddChips';
import { useQuickAdd } from './useQuickAdd';

interface QuickAddBarProps {
  defaults: Partial<Pick<TaskDraft, 'projectId' | 'status'>>;
  onAdded?: () => void;
}

/** Adds a task from one line of text, and keeps the keyboard open for the next. */
export function QuickAddBar({ defaults, onAdded }: QuickAddBarProps): ReactNode {
  const navigation = useAppNavigation();
  const { clock, haptics } = usePlatformServices();
  const records = useRecordRepository();
  const writeWithUndo = useUndoableWrite();
  const { text, setText, result, draft, rejectMatch } = useQuickAdd(defaults);
  const [hasSubmitFailed, setSubmitFailed] = useState(false);
  const error = hasSubmitFailed ? taskDraftSchema.safeParse(draft).error?.issues[0]?.message : null;

  function changeText(nextText: string): void {
    setText(nextText);
    setSubmitFailed(false);
  }

  function addTask(): void {
    if (!result) return;
    if (!taskDraftSchema.safeParse(draft).success) return setSubmitFailed(true);
    const isAdded = writeWithUndo('Task added', () => {
      const { id } = createTask(records, draft, clock.now());
      return () => records.remove('task', id);
    });
    if (!isAdded) return;
    haptics.trigger('selection');
    changeText('');
    onAdded?.();
  }

  function openEditor(): void {
    navigation.navigate('TaskEditor', { draft });
    changeText('');
  }

  return (
    <>
      {result && <QuickAddChips result={result} onReject={rejectMatch} />}
      <TextField
        label="Add a task"
        isLabelHidden
        placeholder="Add a task"
        icon={text ? undefined : Plus}
        value={text}
        error={error}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={addTask}
        trailing={
          <>
            <IconButton
              icon={Maximize2}
              color="textMuted"
              label="Add with details"
              onPress={openEditor}
            />
            {result && (
              <IconButton icon={ArrowUp} variant="primary" label="Add task" onPress={addTask} />
            )}
          </>
        }
      />
    </>
  );
}
