import { openLocalDatabase } from '@daykeep/core/database';
import type { Device } from '@daykeep/core/device';
import type { KeyBundle } from '@daykeep/core/keys';
import type { PlatformServices } from '@daykeep/core/platform';

/** For the lock screen, which runs outside the runtime. Loads no record. */
export async function readActiveKeyBundle(
  services: PlatformServices,
  device: Device,
): Promise<KeyBundle> {
  const { activeInstanceId } = device.settings.get();
  if (!activeInstanceId) throw new Error('device has no activeInstanceId');
  const database = await openLocalDatabase(services, device, activeInstanceId);
  return database.keys.get().bundle;
}
