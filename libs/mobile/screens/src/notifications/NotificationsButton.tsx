import { IconButton } from '@daykeep/ui';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';

export function NotificationsButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Bell}
      label="Notifications"
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
