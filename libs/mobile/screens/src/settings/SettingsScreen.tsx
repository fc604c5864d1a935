import { RowGroup, Screen, ScrollBody, Section } from '@daykeep/ui';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Import from 'lucide-react-native/icons/import';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { SignOutRow } from '../account/SignOutRow';
import { useAccount } from '../account/useAccount';
import { BackupSettingsRow } from '../backup/BackupSettingsRow';
import { useBackAction } from '../navigation/hooks';
import { SyncBanner } from '../sync/SyncBanner';
import { AccountSection } from './sections/AccountSection';
import { LinkRow } from './sections/LinkRow';
import { PreferencesSection } from './sections/PreferencesSection';
import { SecuritySection } from './sections/SecuritySection';

export function SettingsScreen(): ReactNode {
  const back = useBackAction();
  const account = useAccount();
  return (
    <Screen header={{ title: 'Settings', back }}>
      <ScrollBody>
        <SyncBanner />
        <AccountSection />
        <SecuritySection />
        <PreferencesSection />
        <Section title="Your data">
          <RowGroup>
            <LinkRow title="Import" icon={Import} color="blue" routeName="Import" />
            <BackupSettingsRow />
            <LinkRow
              title="Recently deleted"
              icon={ArchiveRestore}
              color="orange"
              routeName="RecentlyDeleted"
            />
          </RowGroup>
        </Section>
        <Section title="Daykeep">
          <RowGroup>
            <LinkRow title="Privacy" icon={ShieldCheck} color="teal" routeName="Privacy" />
            <LinkRow title="About" icon={Info} routeName="About" />
          </RowGroup>
        </Section>
        <RowGroup>
          {account && <SignOutRow />}
          <LinkRow
            title="Delete all data"
            titleColor="danger"
            icon={Trash}
            color="danger"
            routeName="DeleteAllData"
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
