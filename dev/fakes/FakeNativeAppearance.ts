import type { AppearanceSetting, NativeAppearance } from '@daykeep/core/platform';

export class FakeNativeAppearance implements NativeAppearance {
  colorScheme: AppearanceSetting = 'system';

  setColorScheme(scheme: AppearanceSetting): void {
    this.colorScheme = scheme;
  }
}
