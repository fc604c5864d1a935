import { usePlatformServices } from '@daykeep/core/platform';
import { formatFileSize, MAX_FILE_BYTES } from '@daykeep/domain/vault';
import { Chip, ChipGroup, Field, IconButton, ListRow, RowGroup } from '@daykeep/ui';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { DocumentIcon } from '../DocumentIcon';
import type { FileSelection } from './usePickedFile';

interface FileFieldProps {
  selection: FileSelection;
  /** A document is text or a file, so typed text disables the pickers. */
  hasText: boolean;
}

export function FileField({ selection, hasText }: FileFieldProps): ReactNode {
  const { filePicker } = usePlatformServices();
  const { file, errorMessage, pickFile, clearFile } = selection;
  if (file) {
    return (
      <RowGroup>
        <ListRow
          title={file.name}
          subtitle={formatFileSize(file.sizeBytes)}
          leading={<DocumentIcon mime={file.mimeType} />}
          trailingControl={
            <IconButton icon={X} color="textMuted" label="Remove file" onPress={clearFile} />
          }
        />
      </RowGroup>
    );
  }

  const sources = [
    {
      label: 'File',
      icon: FileUp,
      iconColor: 'orange',
      openPicker: () => filePicker.pickFiles({ allowsMultiple: false }),
    },
    {
      label: 'Photo',
      icon: ImageIcon,
      iconColor: 'blue',
      openPicker: () => filePicker.pickPhoto(),
    },
    { label: 'Camera', icon: Camera, iconColor: 'teal', openPicker: () => filePicker.takePhoto() },
  ] as const;
  const hint = hasText
    ? 'Clear the text to add a file instead.'
    : `Up to ${formatFileSize(MAX_FILE_BYTES)}. Or write text below.`;
  return (
    <Field label="Add from" hint={hint} error={hasText ? null : errorMessage}>
      <ChipGroup>
        {sources.map(({ openPicker, ...chipProps }) => (
          <Chip
            key={chipProps.label}
            {...chipProps}
            isDisabled={hasText}
            onPress={() => pickFile(openPicker)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
