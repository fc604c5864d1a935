export interface ProjectProgress {
  doneCount: number;
  totalCount: number;
  /** From 0 to 1. A project without tasks has 0. */
  fraction: number;
  /** A whole number, which is 100 only when every task is done. */
  percentage: number;
}

export function getProjectProgress(doneCount: number, totalCount: number): ProjectProgress {
  const fraction = totalCount === 0 ? 0 : doneCount / totalCount;
  const percentage = Math.min(Math.round(fraction * 100), doneCount < totalCount ? 99 : 100);
  return { doneCount, totalCount, fraction, percentage };
}
