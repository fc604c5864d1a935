import { Button, useConfirm } from '@daykeep/ui';
import type { ReactNode } from 'react';

/** The last resort of someone who can't open the app. It names the loss before `onErase`. */
export function EraseDeviceButton({ onErase }: { onErase: () => void }): ReactNode {
  const confirm = useConfirm();

  async function confirmErase(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Erase Daykeep on this phone?',
      message:
        'Your tasks, events, finances, notes, documents and passwords are removed from this phone. Anything not synced or backed up is lost for good, and what is synced opens only with your app password.',
      confirmLabel: 'Erase everything',
      isDestructive: true,
    });
    if (isConfirmed) onErase();
  }

  return (
    <Button label="Erase and start over" variant="text" color="danger" onPress={confirmErase} />
  );
}
