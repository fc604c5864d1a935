import { detachAccount } from '@daykeep/core/account';
import { useRuntime } from '@daykeep/state/app';
import { useDevice } from '@daykeep/state/device';
import { useChoice, useSnackbar } from '@daykeep/ui';
import { getWriteErrorMessage } from '../common/useAttemptWrite';

/** Returns a function that asks what becomes of this phone's copy of a deleted account. */
export function useDeletedAccountChoice(): () => Promise<void> {
  const { services, database } = useRuntime();
  const { eraseAndRestart } = useDevice();
  const choose = useChoice();
  const showSnackbar = useSnackbar();

  return async () => {
    const choice = await choose({
      title: 'Keep this phone’s copy?',
      message:
        'Your account was deleted, so erasing this copy can’t be undone. If you keep it, Daykeep works offline only and you can sync it to a new account later. Vault files that never reached this phone are gone.',
      choices: [
        { value: 'keep', label: 'Keep my copy' },
        { value: 'erase', label: 'Erase this phone', isDestructive: true },
      ],
      cancelLabel: 'Decide later',
    });
    if (choice === 'erase') eraseAndRestart();
    if (choice !== 'keep') return;
    const message = await detachAccount(services, database).then(
      () => 'Daykeep now works offline only',
      getWriteErrorMessage,
    );
    showSnackbar({ message });
  };
}
