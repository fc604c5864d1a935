import { TurboModuleRegistry, type TurboModule } from 'react-native';

// Codegen reads this file, and requires the name `Spec`.
export interface Spec extends TurboModule {
  /** Copies `text` as sensitive content that the system clears after `lifetimeMs`. */
  setSecret(text: string, lifetimeMs: number): Promise<void>;
  /** Clears the clipboard if it still holds the last secret. Does not read the clipboard's text. */
  clearSecret(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SecretClipboard');
