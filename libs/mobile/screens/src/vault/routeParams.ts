export type VaultRouteParams = {
  Vault: undefined;
  DocumentDetail: { documentId: string };
  DocumentEditor: { documentId?: string; folderId?: string } | undefined;
};
