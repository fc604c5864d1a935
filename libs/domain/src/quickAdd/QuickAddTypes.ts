import type { Project } from '../tasks';

export type ProjectReference = Pick<Project, 'id' | 'name'>;

export interface QuickAddContext {
  /** Epoch milliseconds. */
  now: number;
  /** Whether the locale reads 3/4 as 3 April. */
  isDayFirst: boolean;
  projects: readonly ProjectReference[];
  /** The `text` of matches that the user rejected. These stay in the title. */
  rejectedTexts: readonly string[];
}

/** A recognized part of the typed text. */
export interface TextMatch<Value> {
  index: number;
  text: string;
  value: Value;
}
