import type { LocalDatabase } from '@daykeep/core/database';
import type { PlatformServices } from '@daykeep/core/platform';
import type { RecordRepository } from '@daykeep/core/records';

export interface SampleContext {
  services: PlatformServices;
  database: LocalDatabase;
  records: RecordRepository;
  today: string;
}
