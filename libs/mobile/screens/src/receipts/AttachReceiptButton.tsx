import { usePlatformServices } from '@daykeep/core/platform';
import { ActionSheet, IconButton } from '@daykeep/ui';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import ImageIcon from 'lucide-react-native/icons/image';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactNode } from 'react';
import type { ReceiptDraft } from './useReceiptDraft';

/** Sits in the header, so that an editor without a receipt is no taller. */
export function AttachReceiptButton({ receipt }: { receipt: ReceiptDraft }): ReactNode {
  const { filePicker } = usePlatformServices();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const { file, pickFile } = receipt.selection;
  if (file || receipt.document) return null;

  const actions = [
    { label: 'Take a photo', icon: Camera, onPress: () => pickFile(() => filePicker.takePhoto()) },
    {
      label: 'Choose a photo',
      icon: ImageIcon,
      onPress: () => pickFile(() => filePicker.pickPhoto()),
    },
    {
      label: 'Choose a file',
      icon: FileUp,
      onPress: () => pickFile(() => filePicker.pickFiles({ allowsMultiple: false })),
    },
  ];
  return (
    <>
      <IconButton icon={Paperclip} label="Attach a receipt" onPress={() => setSheetVisible(true)} />
      <ActionSheet
        title="Attach a receipt"
        actions={actions}
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}
