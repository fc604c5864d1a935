import {
  Button,
  Card,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Stack,
  Text,
} from '@daykeep/ui';
import Archive from 'lucide-react-native/icons/archive';
import FolderUp from 'lucide-react-native/icons/folder-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useAccount } from '../account/useAccount';
import { FeatureLine } from '../entry/FeatureLine';
import { useAppNavigation, useBackAction } from '../navigation/hooks';
import { useBackupRecency } from './useBackupRecency';

export function BackupScreen(): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const account = useAccount();
  const { label, isDue } = useBackupRecency();
  return (
    <Screen
      header={{ title: 'Backup', back }}
      footer={<Button label="Back up now" onPress={() => navigation.navigate('CreateBackup')} />}
    >
      <ScrollBody>
        <Card>
          <Stack gap="md">
            <IconTile
              icon={isDue ? ShieldAlert : ShieldCheck}
              color={isDue ? 'warning' : 'success'}
              size={48}
            />
            <Stack gap="xs">
              <Text role="heading" variant="title">
                {label}
              </Text>
              <Text variant="small" color="textMuted">
                {account
                  ? 'What you sync is kept in your account. A backup is a second copy that you hold yourself.'
                  : 'Your data is only on this phone. If you lose the phone, only a backup can bring it back.'}
              </Text>
            </Stack>
          </Stack>
        </Card>
        <RowGroup>
          <ListRow
            title="Restore from a backup"
            subtitle="Adds to what’s on this phone"
            leading={<IconTile icon={RotateCcw} color="orange" />}
            hasChevron
            onPress={() => navigation.navigate('RestoreBackup')}
          />
        </RowGroup>
        <Card>
          <Stack gap="lg">
            <FeatureLine
              icon={Archive}
              color="teal"
              title="Everything in one file"
              description="Passwords and documents too."
            />
            <FeatureLine
              icon={LockKeyhole}
              color="secure"
              title="Only you can open it"
              description="With the app password you have now."
            />
            <FeatureLine
              icon={FolderUp}
              color="blue"
              title="Keep it off this phone"
              description="In a cloud drive or on a computer."
            />
          </Stack>
        </Card>
      </ScrollBody>
    </Screen>
  );
}
