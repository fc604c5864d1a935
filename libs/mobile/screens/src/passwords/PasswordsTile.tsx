import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { FeatureTile } from '../common/FeatureTile';
import { useAppNavigation } from '../navigation/hooks';

export function PasswordsTile(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <FeatureTile
      icon={KeyRound}
      color="secure"
      title="Passwords"
      subtitle="Locked"
      onPress={() => navigation.navigate('Passwords')}
    />
  );
}
