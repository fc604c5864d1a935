import { IconTile, Inline, ListRow, RowGroup, Screen, ScrollBody, Stack } from '@daykeep/ui';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { AssistantTile } from '../assistant/AssistantTile';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { GoalsAndHabitsTile } from '../habits/GoalsAndHabitsTile';
import { useLock } from '../lock/LockContext';
import { useAppNavigation } from '../navigation/hooks';
import { NotesTile } from '../notes/NotesTile';
import { NotificationsRow } from '../notifications/NotificationsRow';
import { PasswordsTile } from '../passwords/PasswordsTile';
import { ReportsTile } from '../reports/ReportsTile';
import { SearchButton } from '../search/SearchButton';
import { SyncStatusLine } from '../sync/SyncStatusLine';
import { VaultTile } from '../vault/VaultTile';

export function MoreScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { lock } = useLock();
  const refreshProps = usePullToRefresh();
  return (
    <Screen header={{ title: 'More', actions: <SearchButton /> }}>
      <ScrollBody {...refreshProps}>
        <Stack gap="sm">
          <Inline align="stretch">
            <NotesTile />
            <GoalsAndHabitsTile />
          </Inline>
          <Inline align="stretch">
            <VaultTile />
            <PasswordsTile />
          </Inline>
          <Inline align="stretch">
            <AssistantTile />
            <ReportsTile />
          </Inline>
        </Stack>
        <RowGroup>
          <NotificationsRow />
          <ListRow
            title="Settings"
            leading={<IconTile icon={Settings} color="slate" />}
            hasChevron
            onPress={() => navigation.navigate('Settings')}
          />
          <ListRow
            title="Lock now"
            leading={<IconTile icon={Lock} color="secure" />}
            onPress={lock}
          />
        </RowGroup>
        <SyncStatusLine />
      </ScrollBody>
    </Screen>
  );
}
