import { IconButton } from '@daykeep/ui';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';
import { useUnreadBadge } from './useUnreadBadge';

export function NotificationsButton(): ReactNode {
  const navigation = useAppNavigation();
  const { unreadCount, label } = useUnreadBadge();
  return (
    <IconButton
      icon={Bell}
      label={label}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
