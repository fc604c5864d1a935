import type { JoinOptions } from '@daykeep/core/account';
import { Banner, Button, ProgressBar } from '@daykeep/ui';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StepScreen } from '../entry/StepScreen';
import { getRequestErrorMessage } from '../signIn/getRequestErrorMessage';

interface JoinProgressStepProps {
  /** Called on mount and for each retry. Its signal aborts when this step is left. */
  runJoin: (options: JoinOptions) => Promise<void>;
  onBack: () => void;
}

export function JoinProgressStep({ runJoin, onBack }: JoinProgressStepProps): ReactNode {
  const [percent, setPercent] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const startJoin = useEffectEvent((signal: AbortSignal) => {
    runJoin({ signal, onProgress: (fraction) => setPercent(Math.floor(fraction * 100)) }).catch(
      (error: unknown) => setErrorMessage(getRequestErrorMessage(error)),
    );
  });
  useEffect(() => {
    if (errorMessage) return;
    const controller = new AbortController();
    startJoin(controller.signal);
    return () => controller.abort();
  }, [errorMessage]);

  return (
    <StepScreen
      title="Getting ready"
      description="Daykeep is preparing this phone’s data for your account. If you cancel, everything stays as it was."
      onBack={onBack}
      footer={<Button label="Cancel" variant="secondary" onPress={onBack} />}
    >
      {errorMessage ? (
        <Banner
          tone="error"
          title="Nothing was changed"
          message={errorMessage}
          action={{ label: 'Try again', onPress: () => setErrorMessage(null) }}
        />
      ) : (
        <ProgressBar label="Preparing your data" progress={percent / 100} />
      )}
    </StepScreen>
  );
}
