import type { DocumentFormInput, DocumentFormValues } from '@daykeep/domain/vault';
import { Chip, Field, Icon, RowGroup, Stack, SwitchRow, Text } from '@daykeep/ui';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { DateTimeRow } from '../../common/DateTimeRow';
import { FolderChips } from '../FolderChips';

interface DocumentOptionsProps {
  control: Control<DocumentFormInput, unknown, DocumentFormValues>;
  onNewFolder: () => void;
}

export function DocumentOptions({ control, onNewFolder }: DocumentOptionsProps): ReactNode {
  const { field: folderId } = useController({ control, name: 'folderId' });
  const { field: locked } = useController({ control, name: 'locked' });
  const { field: expiryDate } = useController({ control, name: 'expiryDate' });
  return (
    <>
      <Field label="Folder">
        <FolderChips
          nullLabel="None"
          folderId={folderId.value ?? null}
          onSelect={folderId.onChange}
        >
          <Chip label="New folder" icon={Plus} onPress={onNewFolder} />
        </FolderChips>
      </Field>
      <Stack gap="sm">
        <RowGroup>
          <SwitchRow
            title="Locked"
            subtitle="Opens only with biometrics or your app password"
            leading={<Icon icon={Lock} color="secure" />}
            value={locked.value}
            onChange={locked.onChange}
          />
          <DateTimeRow
            title="Expiry date"
            mode="date"
            value={expiryDate.value ?? null}
            onChange={expiryDate.onChange}
            onClear={() => expiryDate.onChange(null)}
          />
        </RowGroup>
        <Text variant="caption" color="textMuted">
          An expiry date adds a renewal task, with a reminder a week before.
        </Text>
      </Stack>
    </>
  );
}
