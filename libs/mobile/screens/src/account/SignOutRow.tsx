import { useRuntime } from '@daykeep/state/app';
import { useDevice } from '@daykeep/state/device';
import { IconTile, ListRow, useConfirm } from '@daykeep/ui';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { formatPendingCounts } from '../sync/describeSync';

export function SignOutRow(): ReactNode {
  const { database, synchronize } = useRuntime();
  const { eraseAndRestart } = useDevice();
  const confirm = useConfirm();
  const [progressText, setProgressText] = useState<string>();

  async function signOut(): Promise<void> {
    setProgressText('Syncing first…');
    const status = await synchronize();
    setProgressText(undefined);
    const pendingText = formatPendingCounts(
      database.store.getPendingCount(),
      database.blobUploads.list().length,
    );
    const isConfirmed = await confirm({
      title: 'Sign out and erase this phone?',
      message: describeLoss(pendingText, status === 'accountDeleted'),
      confirmLabel: pendingText ? 'Sign out anyway' : 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setProgressText('Signing out…');
    // Without a connection the session is left to expire; its token is erased either way.
    await database.api.endSession().catch(() => {});
    eraseAndRestart();
  }

  return (
    <ListRow
      title="Sign out"
      subtitle={progressText}
      leading={<IconTile icon={LogOut} />}
      isDisabled={progressText !== undefined}
      onPress={signOut}
    />
  );
}

function describeLoss(pendingText: string, isAccountDeleted: boolean): string {
  if (isAccountDeleted)
    return 'Your account was deleted, so everything on this phone will be lost.';
  const returnText = 'To get it back, you’ll need your email and your app password.';
  return pendingText
    ? `You’ll lose ${pendingText} that couldn’t be synced. Everything else stays in your account. ${returnText}`
    : `Everything is synced and stays in your account. ${returnText}`;
}
