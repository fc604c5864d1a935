import { Button, EmptyState, Screen, ScrollBody, UiProvider } from '@daykeep/ui';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { EraseDeviceButton } from '../lock/EraseDeviceButton';
import { useSystemColorScheme } from './useSystemColorScheme';

const FAILURE_TEXTS = {
  opening: {
    title: 'Daykeep can’t open your data',
    message: 'Nothing has been changed or deleted. Try again, or restart your phone.',
  },
  running: {
    title: 'Something went wrong',
    message: 'Nothing you saved has been changed or deleted. Try again, or restart your phone.',
  },
  erasing: {
    title: 'Erasing didn’t finish',
    message: 'Some data may still be on this phone. Try again, or restart your phone.',
  },
};

export type FailedStage = keyof typeof FAILURE_TEXTS;

interface RecoveryScreenProps {
  failedStage: FailedStage;
  onRetry: () => void;
  onErase: () => void;
}

/** Needs no stored data, so it shows when nothing else can. */
export function RecoveryScreen({ failedStage, onRetry, onErase }: RecoveryScreenProps): ReactNode {
  return (
    <UiProvider colorScheme={useSystemColorScheme()}>
      <Screen
        footer={
          <>
            <Button label="Try again" onPress={onRetry} />
            {failedStage !== 'erasing' && <EraseDeviceButton onErase={onErase} />}
          </>
        }
      >
        <ScrollBody>
          <EmptyState icon={LifeBuoy} color="warning" {...FAILURE_TEXTS[failedStage]} />
        </ScrollBody>
      </Screen>
    </UiProvider>
  );
}
