import { usePlatformServices } from '@daykeep/core/platform';
import { formatTotpCode, type Totp } from '@daykeep/domain/passwords';
import { formatCount } from '@daykeep/domain/text';
import { ProgressRing, Text } from '@daykeep/ui';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { CopyButton, ValueRow } from './ValueRow';

const POLL_INTERVAL_MS = 250;
const WARNING_SECONDS = 5;

function subscribeToClock(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

export function TotpRow({ totp }: { totp: Totp }): ReactNode {
  const { clock } = usePlatformServices();
  const epochSeconds = useSyncExternalStore(subscribeToClock, () => Math.floor(clock.now() / 1000));
  const elapsedSeconds = epochSeconds % totp.period;
  const remainingSeconds = totp.period - elapsedSeconds;
  const periodStartMs = (epochSeconds - elapsedSeconds) * 1000;
  const code = useMemo(() => totp.generate({ timestamp: periodStartMs }), [totp, periodStartMs]);
  return (
    <ValueRow
      label="One-time code"
      controls={
        <>
          <ProgressRing
            label={`Changes in ${formatCount(remainingSeconds, 'second')}`}
            progress={remainingSeconds / totp.period}
            color={remainingSeconds <= WARNING_SECONDS ? 'warning' : 'secure'}
            size={26}
          />
          <CopyButton name="one-time code" value={code} />
        </>
      }
    >
      <Text variant="title" weight="bold" isTabular>
        {formatTotpCode(code)}
      </Text>
    </ValueRow>
  );
}
