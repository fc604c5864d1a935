import { IconTile, ListRow } from '@daykeep/ui';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';

export function BackupSettingsRow(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title="Backup"
      leading={<IconTile icon={Archive} color="teal" />}
      hasChevron
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
