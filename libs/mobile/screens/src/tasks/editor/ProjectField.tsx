import type { TaskDraft } from '@daykeep/domain/tasks';
import { useAppSelector } from '@daykeep/state/app';
import { selectProjects } from '@daykeep/state/tasks';
import { ColorDot, Icon, ListRow, OptionSheet, RowGroup } from '@daykeep/ui';
import Folder from 'lucide-react-native/icons/folder';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

const MAX_COUNT_WITHOUT_SEARCH = 12;

/** Renders nothing while there is no project to choose. */
export function ProjectField(): ReactNode {
  const { control } = useFormContext<TaskDraft>();
  const { value: projectId, onChange } = useController({ control, name: 'projectId' }).field;
  const [isSheetVisible, setSheetVisible] = useState(false);
  const projects = useAppSelector(selectProjects).filter(
    ({ id, archived }) => !archived || id === projectId,
  );
  const project = projects.find(({ id }) => id === projectId);

  function openSheet(): void {
    Keyboard.dismiss();
    setSheetVisible(true);
  }

  if (projects.length === 0) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          title="Project"
          leading={<Icon icon={Folder} color={project?.color ?? 'textMuted'} />}
          value={project?.name ?? 'None'}
          hasChevron
          onPress={openSheet}
        />
      </RowGroup>
      <OptionSheet<string | null>
        title="Project"
        isVisible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        options={[
          { value: null, label: 'No project', leading: <ColorDot color="track" size={12} /> },
          ...projects.map(({ id, name, color }) => ({
            value: id,
            label: name,
            leading: <ColorDot color={color} size={12} />,
          })),
        ]}
        value={project?.id ?? null}
        searchLabel={projects.length > MAX_COUNT_WITHOUT_SEARCH ? 'Search projects' : undefined}
        onSelect={onChange}
      />
    </>
  );
}
