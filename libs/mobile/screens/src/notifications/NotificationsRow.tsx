import { IconTile, ListRow } from '@daykeep/ui';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';

export function NotificationsRow(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title="Notifications"
      leading={<IconTile icon={Bell} color="slate" />}
      hasChevron
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
