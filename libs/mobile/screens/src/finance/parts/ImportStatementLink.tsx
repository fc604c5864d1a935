import { Button, type Action } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/hooks';

export function useImportAction(): Action {
  const navigation = useAppNavigation();
  return {
    label: 'Import a statement',
    onPress: () => navigation.navigate('Import', { kind: 'statement' }),
  };
}

export function ImportStatementLink(): ReactNode {
  return <Button {...useImportAction()} variant="text" size="small" />;
}
