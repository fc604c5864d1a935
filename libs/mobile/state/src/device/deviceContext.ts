import type { Device, DeviceSettings } from '@daykeep/core/device';
import type { StoredValue } from '@daykeep/core/storage';
import { createContext, useContext, useSyncExternalStore } from 'react';

export interface DeviceContextValue {
  device: Device;
  /** Stops the runtime, erases the device and returns to Welcome. */
  eraseAndRestart(): void;
}

export const DeviceContext = createContext<DeviceContextValue | null>(null);

export function useDevice(): DeviceContextValue {
  const value = useContext(DeviceContext);
  if (!value) throw new Error('useDevice requires a DeviceContext provider');
  return value;
}

export function useStoredValue<Value extends object>(storedValue: StoredValue<Value>): Value {
  return useSyncExternalStore(storedValue.subscribe, storedValue.get);
}

export function useDeviceSettings(): DeviceSettings {
  return useStoredValue(useDevice().device.settings);
}
