import { useIsContentCovered, useIsScreenFocused } from '@daykeep/ui';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button in place of every handler that was registered earlier. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}

/** Handles the back button unless the lock screen or another screen is above the caller's. */
export function useScreenBackButton(onBack: () => void, isEnabled = true): void {
  const isFocused = useIsScreenFocused();
  const isCovered = useIsContentCovered();
  useBackButton(onBack, isEnabled && isFocused && !isCovered);
}
