import type { Project } from '@daykeep/domain/tasks';
import { IconTile, Stack, Text } from '@daykeep/ui';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';

/** Shows the editor's name and colour together. The fields already give both to screen readers. */
export function ProjectPreview({ name, color }: Pick<Project, 'name' | 'color'>): ReactNode {
  return (
    <Stack aria-hidden align="center">
      <IconTile icon={Folder} color={color} size={72} shape="circle" isSolid />
      <Text variant="title" color={name ? 'text' : 'textMuted'} align="center" numberOfLines={1}>
        {name || 'Your project'}
      </Text>
    </Stack>
  );
}
