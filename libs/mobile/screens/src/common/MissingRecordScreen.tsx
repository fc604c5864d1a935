import { EmptyState, Screen, ScrollBody } from '@daykeep/ui';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useBackAction } from '../navigation/hooks';

export function MissingRecordScreen(): ReactNode {
  const back = useBackAction();
  return (
    <Screen header={{ back }}>
      <ScrollBody>
        <EmptyState
          icon={SearchX}
          color="slate"
          title="This item no longer exists"
          message="If it was deleted in the last 30 days, you can restore it from Recently deleted in Settings."
          action={{ label: 'Go back', onPress: back.onPress }}
        />
      </ScrollBody>
    </Screen>
  );
}
