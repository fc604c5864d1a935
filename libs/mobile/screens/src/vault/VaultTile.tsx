import { formatCount } from '@daykeep/domain/text';
import { useAppSelector } from '@daykeep/state/app';
import { selectRecordCount } from '@daykeep/state/records';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import type { ReactNode } from 'react';
import { FeatureTile } from '../common/FeatureTile';
import { useAppNavigation } from '../navigation/hooks';

export function VaultTile(): ReactNode {
  const navigation = useAppNavigation();
  const documentCount = useAppSelector((state) => selectRecordCount(state, 'document'));
  return (
    <FeatureTile
      icon={FolderLock}
      color="secure"
      title="Vault"
      subtitle={formatCount(documentCount, 'document')}
      onPress={() => navigation.navigate('Vault')}
    />
  );
}
