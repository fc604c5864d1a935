import { useRuntime } from '@daykeep/state/app';
import { IconTile, ListRow, RowGroup, Section, SwitchRow } from '@daykeep/ui';
import Cloud from 'lucide-react-native/icons/cloud';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useAccount } from '../../account/useAccount';
import { useAttemptWrite } from '../../common/useAttemptWrite';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { LinkRow } from './LinkRow';

export function AccountSection(): ReactNode {
  const account = useAccount();
  return (
    <Section title="Account">
      {account ? (
        <SyncRows email={account.email} />
      ) : (
        <RowGroup>
          <LinkRow
            title="Sign in to sync"
            subtitle="Your data is only on this phone. Signing in keeps all of it."
            icon={Cloud}
            color="accent"
            routeName="JoinAccount"
          />
        </RowGroup>
      )}
    </Section>
  );
}

function SyncRows({ email }: { email: string }): ReactNode {
  const { syncSettings } = useRuntime().database;
  const attemptWrite = useAttemptWrite();
  const { condition, text, lastSyncText, isRequested, requestSync } = useSyncStatus();
  const isSyncEnabled = condition !== 'turnedOff';
  return (
    <RowGroup>
      <ListRow
        title={email}
        subtitle={text}
        leading={
          <IconTile initial={email.charAt(0).toUpperCase()} color="accent" shape="circle" isSolid />
        }
      />
      <SwitchRow
        title="Sync"
        subtitle={`Last sync: ${lastSyncText}`}
        leading={<IconTile icon={Cloud} color="accent" />}
        value={isSyncEnabled}
        onChange={(syncEnabled) => attemptWrite(() => syncSettings.update({ syncEnabled }))}
      />
      {isSyncEnabled && (
        <ListRow
          title={isRequested ? 'Syncing…' : 'Sync now'}
          titleColor="accent"
          leading={<IconTile icon={RefreshCw} color="accent" />}
          onPress={requestSync}
        />
      )}
    </RowGroup>
  );
}
