import type { AppLifecycle, LifecycleStatus } from '@daykeep/core/platform';
import { AppState, type AppStateStatus } from 'react-native';

/** iOS can also report `unknown` during launch. */
function toLifecycleStatus(state: AppStateStatus): LifecycleStatus {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export const appLifecycle: AppLifecycle = {
  getStatus: () => toLifecycleStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(toLifecycleStatus(state)),
    );
    return () => subscription.remove();
  },
};
