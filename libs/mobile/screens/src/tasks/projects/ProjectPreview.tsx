import type { Project } from '@daykeep/domain/tasks';
import { IconTile, Stack, Text } from '@daykeep/ui';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

interface ProjectPreviewProps {
  control: Control<Pick<Project, 'name' | 'color'>>;
}

/** Shows the editor's name and colour together. The fields already give both to screen readers. */
export function ProjectPreview({ control }: ProjectPreviewProps): ReactNode {
  const name = useWatch({ control, name: 'name' }).trim();
  const color = useWatch({ control, name: 'color' });
  return (
    <Stack aria-hidden align="center">
      <IconTile icon={Folder} color={color} size={72} shape="circle" isSolid />
      <Text variant="title" color={name ? 'text' : 'textMuted'} align="center" numberOfLines={1}>
        {name || 'Your project'}
      </Text>
    </Stack>
  );
}
