import { CountBadge, IconTile, ListRow } from '@daykeep/ui';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';
import { useUnreadBadge } from './useUnreadBadge';

export function NotificationsRow(): ReactNode {
  const navigation = useAppNavigation();
  const { unreadCount, label } = useUnreadBadge();
  return (
    <ListRow
      title="Notifications"
      leading={<IconTile icon={Bell} color="slate" />}
      aria-label={label}
      trailing={<CountBadge count={unreadCount} />}
      hasChevron
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
