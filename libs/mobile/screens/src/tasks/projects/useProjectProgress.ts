import type { ProjectProgress } from '@daykeep/domain/tasks';
import { useAppSelector } from '@daykeep/state/app';
import { selectProjectProgress } from '@daykeep/state/tasks';
import { shallowEqual } from 'react-redux';

export function useProjectProgress(projectId: string): ProjectProgress {
  return useAppSelector((state) => selectProjectProgress(state, projectId), shallowEqual);
}

export function formatProgress({ doneCount, totalCount }: ProjectProgress): string {
  return totalCount === 0 ? 'No tasks' : `${doneCount} of ${totalCount} done`;
}
