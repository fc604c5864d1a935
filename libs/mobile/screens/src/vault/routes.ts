import type { RouteTable } from '../navigation/RouteTable';
import { VaultRecoveryScreen } from '../unlock/VaultRecoveryScreen';
import { DocumentDetailScreen } from './detail/DocumentDetailScreen';
import { DocumentImageScreen } from './detail/DocumentImageScreen';
import { DocumentEditorScreen } from './editor/DocumentEditorScreen';
import { VaultScreen } from './VaultScreen';

export const vaultRoutes: RouteTable = {
  Vault: { component: VaultScreen, title: 'Vault' },
  VaultRecovery: { component: VaultRecoveryScreen, title: 'Recover items' },
  DocumentDetail: { component: DocumentDetailScreen, title: 'Document' },
  DocumentImage: { component: DocumentImageScreen, title: 'Image', presentation: 'fullScreen' },
  DocumentEditor: { component: DocumentEditorScreen, title: 'Document', presentation: 'editor' },
};
