import { BackHandler } from 'react-native';
import { useBackButton } from '../common/useBackButton';
import { useLock } from './LockContext';

/**
 * Makes Android's back button leave a locked app instead of popping a covered screen. The latest
 * handler wins, so this must mount after the navigator.
 */
export function LockedBackHandler(): null {
  useBackButton(() => BackHandler.exitApp(), useLock().isLocked);
  return null;
}
