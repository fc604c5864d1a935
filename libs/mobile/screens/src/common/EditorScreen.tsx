import { Button, IconButton, Screen, type Action, type ButtonProps } from '@daykeep/ui';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';

interface EditorScreenProps {
  title: string;
  /** The docked button. Its label names the record type, as in "Save task". */
  saveAction: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;
  /** For a saved record that has no detail screen. */
  deleteAction?: Action | null;
  headerActions?: ReactNode;
  /** Docked above the save button. */
  footer?: ReactNode;
  /** A `FormBody`, plus any sheets. */
  children: ReactNode;
}

/** The layout of every record editor. Pair it with `useWriteAndClose`. */
export function EditorScreen({
  title,
  saveAction,
  deleteAction,
  headerActions,
  footer,
  children,
}: EditorScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const actions = (
    <>
      {headerActions}
      {deleteAction && <IconButton icon={Trash} {...deleteAction} />}
    </>
  );
  return (
    <Screen
      header={{ title, onCancel: () => navigation.goBack(), actions }}
      footer={
        <>
          {footer}
          <Button {...saveAction} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
