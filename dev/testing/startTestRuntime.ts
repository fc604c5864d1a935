import { startRuntime, type Runtime } from '@daykeep/state/app';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { setUpTestDevice } from '../setUpTestDevice';

const runtimes: Runtime[] = [];

afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.stop()));

/** Starts an offline-only runtime, which is stopped after the test. */
export async function startTestRuntime(
  services: FakeServices = createFakeServices(),
): Promise<Runtime> {
  const { device, database } = await setUpTestDevice(services);
  const runtime = await startRuntime(services, device, database.instanceId);
  runtimes.push(runtime);
  await runtime.recordsLoaded;
  return runtime;
}
