import { createContext } from 'react';

export interface WikiLinkHandlers {
  hasTarget(title: string): boolean;
  open(title: string): void;
}

export interface MarkdownHandlers {
  /** Without it, `[[Title]]` is ordinary text. */
  wikiLinks?: WikiLinkHandlers;
  /** Without it, checkboxes are read-only. `lineIndex` counts the source's lines from 0. */
  onChecklistChange?: (lineIndex: number, isChecked: boolean) => void;
}

export const MarkdownContext = createContext<MarkdownHandlers>({});
