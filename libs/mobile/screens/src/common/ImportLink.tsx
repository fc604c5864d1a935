import { Button, type Action } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/hooks';

const IMPORT_LABELS = {
  statement: 'Import a statement',
  calendar: 'Import a calendar',
  notes: 'Import notes',
  passwords: 'Import passwords',
  tasks: 'Import tasks',
};

type ImportKind = keyof typeof IMPORT_LABELS;

export function useImportAction(kind: ImportKind): Action {
  const navigation = useAppNavigation();
  return { label: IMPORT_LABELS[kind], onPress: () => navigation.navigate('Import', { kind }) };
}

/** The last line of an empty state whose records can be imported. */
export function ImportLink({ kind }: { kind: ImportKind }): ReactNode {
  return <Button {...useImportAction(kind)} variant="text" size="small" />;
}
