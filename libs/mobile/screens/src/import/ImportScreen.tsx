import type { SecretKey } from '@daykeep/core/keys';
import { useRuntime } from '@daykeep/state/app';
import { getImportSession, isRunActive, type ImportPlan } from '@daykeep/state/import';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useScreenBackButton } from '../common/useBackButton';
import type { ScreenProps } from '../navigation/RouteTable';
import { VaultGate } from '../unlock/VaultGate';
import { PreviewStep } from './preview/PreviewStep';
import { ResultStep } from './ResultStep';
import { SourceStep } from './SourceStep';
import { useImportFiles } from './useImportFiles';

/** The steps share one route, so that what was read from a file never enters navigation state. */
export function ImportScreen({ route }: ScreenProps<'Import'>): ReactNode {
  const session = getImportSession(useRuntime());
  const run = useSyncExternalStore(session.subscribe, session.getRun);
  const selection = useImportFiles();
  const { loadedSource, clearSource } = selection;
  const [showsResult, setShowsResult] = useState(isRunActive(run));
  // For the vault's gate: the preview handles the button itself.
  useScreenBackButton(clearSource, loadedSource?.source.kind === 'passwords');

  if (run && showsResult) {
    return (
      <ResultStep
        run={run}
        onUndo={() => session.undoImport()}
        onRestart={() => setShowsResult(false)}
      />
    );
  }
  if (!loadedSource) {
    return (
      <SourceStep
        kind={route.params?.kind}
        selection={selection}
        lastRun={run}
        onOpenLastRun={() => setShowsResult(true)}
      />
    );
  }

  const { source, sourceName } = loadedSource;
  function startImport(plan: ImportPlan): void {
    void session.startImport(plan, { kind: source.kind, sourceName });
    setShowsResult(true);
    clearSource();
  }
  const renderPreview = (vaultKey?: SecretKey): ReactNode => (
    <PreviewStep
      {...loadedSource}
      vaultKey={vaultKey}
      onCancel={clearSource}
      onConfirm={startImport}
    />
  );
  if (source.kind !== 'passwords') return renderPreview();
  return (
    <VaultGate scope="passwords" header={{ onCancel: clearSource }}>
      {renderPreview}
    </VaultGate>
  );
}
