import { IconTile, ListRow, Text } from '@daykeep/ui';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';
import { useBackupRecency } from './useBackupRecency';

export function BackupSettingsRow(): ReactNode {
  const navigation = useAppNavigation();
  const { label, isDue } = useBackupRecency();
  return (
    <ListRow
      title="Backup"
      subtitle={
        <Text variant="caption" color={isDue ? 'warning' : 'textMuted'}>
          {label}
        </Text>
      }
      leading={<IconTile icon={Archive} color="teal" />}
      hasChevron
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
