import { formatCount } from '@daykeep/domain/text';
import { useAppSelector } from '@daykeep/state/app';
import { selectRecordCount } from '@daykeep/state/records';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { FeatureTile } from '../common/FeatureTile';
import { useAppNavigation } from '../navigation/hooks';

export function NotesTile(): ReactNode {
  const navigation = useAppNavigation();
  const noteCount = useAppSelector((state) => selectRecordCount(state, 'note'));
  return (
    <FeatureTile
      icon={NotebookPen}
      color="amber"
      title="Notes"
      subtitle={formatCount(noteCount, 'note')}
      onPress={() => navigation.navigate('Notes')}
    />
  );
}
