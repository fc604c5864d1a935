import type {
  KeyValueStore,
  NotificationPermission,
  NotificationScheduler,
} from '@daykeep/core/platform';
import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { ANDROID_CHANNEL } from './notifeeFormat';

const HAS_REQUESTED_KEY = 'hasRequestedPermission';

export function createPermissionControls(
  store: KeyValueStore,
): Pick<NotificationScheduler, 'getPermission' | 'requestPermission' | 'openSystemSettings'> {
  async function getPermission(): Promise<NotificationPermission> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus === AuthorizationStatus.DENIED) {
      // Android reports DENIED before the first request too.
      const isUnrequested = Platform.OS === 'android' && !store.getString(HAS_REQUESTED_KEY);
      return isUnrequested ? 'undetermined' : 'denied';
    }
    return (await notifee.isChannelBlocked(ANDROID_CHANNEL.id)) ? 'denied' : 'granted';
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      store.set(HAS_REQUESTED_KEY, 'true');
      return getPermission();
    },
    // openNotificationSettings does nothing on iOS.
    openSystemSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
  };
}
