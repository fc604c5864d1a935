import { formatCount } from '@daykeep/domain/text';
import { useAssistantSettings, useRemainingRequestCount } from '@daykeep/state/assistant';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { FeatureTile } from '../common/FeatureTile';
import { useAppNavigation } from '../navigation/hooks';

export function AssistantTile(): ReactNode {
  const navigation = useAppNavigation();
  const { isEnabled } = useAssistantSettings();
  const requestCount = useRemainingRequestCount();
  const quotaText =
    requestCount === null ? 'Plan your day' : `${formatCount(requestCount, 'request')} left`;
  return (
    <FeatureTile
      icon={Sparkles}
      color="accent"
      title="Assistant"
      subtitle={isEnabled ? quotaText : 'Off'}
      onPress={() => navigation.navigate('Assistant')}
    />
  );
}
