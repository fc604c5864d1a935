import { SessionLock } from '@daykeep/core/device';
import { usePlatformServices } from '@daykeep/core/platform';
import { useDevice } from '@daykeep/state/device';
import {
  createStyles,
  Logo,
  OverlayProvider,
  UserActivityContext,
  UserActivityView,
} from '@daykeep/ui';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { LockContext } from './LockContext';
import { LockScreen } from './LockScreen';

interface LockGateProps {
  isInitiallyLocked: boolean;
  children: ReactNode;
}

/** Draws the lock screen or the privacy cover over `children`, which stay mounted. */
export function LockGate({ isInitiallyLocked, children }: LockGateProps): ReactNode {
  const styles = useStyles();
  const services = usePlatformServices();
  const { device } = useDevice();
  const [session] = useState(() => new SessionLock(services, device, isInitiallyLocked));
  const { isLocked, isLockedInUse, lifecycleStatus } = useSyncExternalStore(
    session.subscribe,
    session.getState,
  );
  const controls = useMemo(() => ({ isLocked, lock: session.lock }), [isLocked, session]);
  const isActive = lifecycleStatus === 'active';
  // Sheets stay open while the app is only inactive, as it is during a Face ID prompt.
  const isCovered = isLocked || lifecycleStatus === 'background';

  useEffect(() => session.start(), [session]);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <LockContext value={controls}>
      <UserActivityContext value={session.recordActivity}>
        <UserActivityView
          id="lockable-content"
          aria-hidden={isCovered}
          style={[styles.content, isCovered && styles.hidden]}
        >
          <OverlayProvider isContentCovered={isCovered}>{children}</OverlayProvider>
        </UserActivityView>
      </UserActivityContext>
      {isLocked && (
        <View style={styles.overlay}>
          <LockScreen isOpening={!isLockedInUse} isActive={isActive} onUnlock={session.unlock} />
        </View>
      )}
      {!isLocked && !isActive && (
        <View accessible role="img" aria-label="Daykeep" style={[styles.overlay, styles.cover]}>
          <Logo size={96} />
        </View>
      )}
    </LockContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.background },
  cover: { alignItems: 'center', justifyContent: 'center' },
}));
