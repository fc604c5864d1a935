import './completeReactNativeWeb';
import { createRoot } from 'react-dom/client';
import { App } from '../../apps/mobile/src/App';
import { startDevice } from './startDevice';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

suppressClickAfterDrag();
const handle = await startDevice();
createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={handle.services} />,
);
window.daykeep = handle;
