import { usePlatformServices } from '@daykeep/core/platform';
import { setChecklistItem, type ChecklistPosition, type Note } from '@daykeep/domain/notes';
import { useRecordRepository } from '@daykeep/state/app';
import { useAttemptWrite } from '../../common/useAttemptWrite';

export function useChecklistWriter(
  note: Note,
): (position: ChecklistPosition, isChecked: boolean) => void {
  const records = useRecordRepository();
  const attemptWrite = useAttemptWrite();
  const { haptics } = usePlatformServices();
  return (position, isChecked) => {
    // A second tick can come before the first has rendered, so the stored body is the base.
    const { body } = records.get('note', note.id) ?? note;
    const changes = { body: setChecklistItem(body, position, isChecked) };
    if (attemptWrite(() => records.update('note', note.id, changes))) haptics.trigger('selection');
  };
}
