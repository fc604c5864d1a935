export type VaultRouteParams = {
  Vault: undefined;
  VaultRecovery: undefined;
  DocumentDetail: { documentId: string };
  DocumentImage: { documentId: string };
  DocumentEditor: { documentId?: string; folderId?: string } | undefined;
};
