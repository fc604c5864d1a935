import { useRuntime } from '@daykeep/state/app';
import { SECRET_LIFETIME_MS, secretCopied } from '@daykeep/state/passwords';
import { useSnackbar } from '@daykeep/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';

export function useCopySecret(): (secret: string) => Promise<void> {
  const { services, store } = useRuntime();
  const showSnackbar = useSnackbar();
  return async (secret) => {
    try {
      await services.clipboard.copySecret(secret, SECRET_LIFETIME_MS);
    } catch {
      return showSnackbar({ message: 'Couldn’t copy. Try again.', icon: CircleAlert });
    }
    store.dispatch(secretCopied());
    services.haptics.trigger('success');
    showSnackbar({
      message: `Copied. Clipboard clears in ${SECRET_LIFETIME_MS / 1000} s.`,
      icon: ClipboardCheck,
    });
  };
}
