import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { FeatureTile } from '../common/FeatureTile';
import { useAppNavigation } from '../navigation/hooks';

export function AssistantTile(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <FeatureTile
      icon={Sparkles}
      color="accent"
      title="Assistant"
      subtitle="Plan your day"
      onPress={() => navigation.navigate('Assistant')}
    />
  );
}
