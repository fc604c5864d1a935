import type { Biometrics } from '@daykeep/core/platform';

/** The platform-specific part of `Biometrics`. Its methods may reject. */
export type ProtectedKeyStore = Pick<
  Biometrics,
  'storeProtectedKey' | 'readProtectedKey' | 'removeProtectedKey'
>;
