import type { ReactElement } from 'react';
import type { PreviewHandle } from '../PreviewHandle';

interface DataSectionProps {
  handle: PreviewHandle;
  restartApp: () => void;
}

export function DataSection({ handle, restartApp }: DataSectionProps): ReactElement {
  const loadSampleData = (): void => {
    handle.updateSettings({ pendingSampleData: { includeRecords: true } });
    restartApp();
  };
  return (
    <section>
      <h2>Data</h2>
      <div className="buttons">
        <button onClick={loadSampleData}>Load sample data</button>
        <button onClick={() => handle.eraseStorage().then(restartApp)}>Erase device</button>
        <button onClick={restartApp}>Restart</button>
      </div>
      <p>Sample data replaces everything on this device.</p>
    </section>
  );
}
