import { useConfirm } from '@daykeep/ui';
import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from '../navigation/hooks';

/**
 * Asks before an edited form is left by Cancel, the back button or the edge swipe. Returns the
 * function that closes the editor without asking, for use after a save. An editor that saves by
 * itself passes `trySave`, and asks only when that returns false.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, trySave?: () => boolean): () => void {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isClosingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canClose =
      isClosingAllowed.current ||
      trySave?.() ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here won’t be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });

  return () => {
    if (isClosingAllowed.current) return;
    isClosingAllowed.current = true;
    navigation.goBack();
  };
}
