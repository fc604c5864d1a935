import type { Folder } from '@daykeep/domain/vault';
import { useAppSelector } from '@daykeep/state/app';
import { selectFolders } from '@daykeep/state/vault';
import { Chip, ChipGroup } from '@daykeep/ui';
import type { ReactNode } from 'react';

interface FolderChipsProps {
  /** Labels the chip that stands for no particular folder. */
  nullLabel: string;
  folderId: string | null;
  onSelect: (folderId: string | null) => void;
  onLongPress?: (folder: Folder) => void;
  /** Further chips. */
  children?: ReactNode;
}

export function FolderChips({
  nullLabel,
  folderId,
  onSelect,
  onLongPress,
  children,
}: FolderChipsProps): ReactNode {
  const folders = useAppSelector(selectFolders);
  const hasSelection = folders.some(({ id }) => id === folderId);
  return (
    <ChipGroup label="Folders">
      <Chip label={nullLabel} isSelected={!hasSelection} onPress={() => onSelect(null)} />
      {folders.map((folder) => (
        <Chip
          key={folder.id}
          label={folder.name}
          isSelected={folder.id === folderId}
          onPress={() => onSelect(folder.id)}
          onLongPress={onLongPress && (() => onLongPress(folder))}
        />
      ))}
      {children}
    </ChipGroup>
  );
}
