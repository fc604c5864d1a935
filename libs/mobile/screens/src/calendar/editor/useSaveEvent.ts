import {
  createEventEdit,
  isEditEmpty,
  listEditScopes,
  type EventFormValues,
  type EventTarget,
} from '@daykeep/domain/calendar';
import { useRuntime } from '@daykeep/state/app';
import { createEvent, saveEventEdit } from '@daykeep/state/calendar';
import { useUndoableWrite } from '../../common/useUndoableWrite';
import { useScopePrompt } from '../useScopePrompt';

/** Returns a function that saves with Undo, and resolves to whether the editor can close. */
export function useSaveEvent(
  target: EventTarget | null,
  timeZone: string,
): (values: EventFormValues) => Promise<boolean> {
  const { database, store } = useRuntime();
  const promptForScope = useScopePrompt();
  const writeWithUndo = useUndoableWrite();
  return async (values) => {
    if (!target)
      return writeWithUndo('Event added', () => createEvent(database.records, values, timeZone));
    const edit = createEventEdit(target, values);
    if (isEditEmpty(edit)) return true;
    const scope = await promptForScope('save', listEditScopes(target, edit));
    if (!scope) return false;
    return writeWithUndo(scope === 'this' ? 'Event updated' : 'Events updated', () =>
      saveEventEdit(database.records, store.getState(), { target, edit, scope }),
    );
  };
}
