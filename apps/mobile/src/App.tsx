import { PlatformServicesContext, type PlatformServices } from '@daykeep/core/platform';
import { AppRoot } from '@daykeep/screens';
import type { ReactElement } from 'react';

export function App({ services }: { services: PlatformServices }): ReactElement {
  return (
    <PlatformServicesContext value={services}>
      <AppRoot />
    </PlatformServicesContext>
  );
}
