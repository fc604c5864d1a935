import { PlatformServicesContext, type PlatformServices } from '@daykeep/core/platform';
import type { ReactElement } from 'react';

export function App({ services }: { services: PlatformServices }): ReactElement {
  return <PlatformServicesContext value={services} />;
}
