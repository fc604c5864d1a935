import type { Clipboard } from '@daykeep/core/platform';
import SystemClipboard from '@react-native-clipboard/clipboard';
import SecretClipboard from './NativeSecretClipboard';

export const clipboard: Clipboard = {
  copyText(text) {
    SystemClipboard.setString(text);
    // Cancels Android's pending job, which would clear `text` too. That is all a failure costs.
    SecretClipboard.clearSecret().catch(() => undefined);
  },
  copySecret: (text, lifetimeMs) => SecretClipboard.setSecret(text, lifetimeMs),
  clearSecret: () => SecretClipboard.clearSecret(),
};
