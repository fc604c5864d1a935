import { listDeleteScopes, type EventTarget } from '@daykeep/domain/calendar';
import { useRuntime } from '@daykeep/state/app';
import { deleteEvent } from '@daykeep/state/calendar';
import { useUndoableWrite } from '../common/useUndoableWrite';
import { useScopePrompt } from './useScopePrompt';

/** Returns a function that deletes with Undo, and resolves to whether it did. */
export function useDeleteEvent(): (target: EventTarget) => Promise<boolean> {
  const { database, store } = useRuntime();
  const promptForScope = useScopePrompt();
  const writeWithUndo = useUndoableWrite();
  return async (target) => {
    const scope = await promptForScope('delete', listDeleteScopes(target));
    if (!scope) return false;
    return writeWithUndo(scope === 'this' ? 'Event deleted' : 'Events deleted', () =>
      deleteEvent(database.records, store.getState(), target, scope),
    );
  };
}
