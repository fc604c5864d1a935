import type { LocalDatabase } from '@daykeep/core/database';
import type { PlatformServices } from '@daykeep/core/platform';
import { toLocalDate } from '@daykeep/domain/dates';
import type { SampleDataOptions } from '../preview/previewSettings';
import { setUpTestDevice } from '../setUpTestDevice';
import { addSampleBills } from './addSampleBills';
import { addSampleCalendar } from './addSampleCalendar';
import { addSampleDocuments } from './addSampleDocuments';
import { addSampleFinance } from './addSampleFinance';
import { addSampleGoals } from './addSampleGoals';
import { addSampleHabits } from './addSampleHabits';
import { addSampleNotes } from './addSampleNotes';
import { addSampleNotifications } from './addSampleNotifications';
import { addSamplePasswords } from './addSamplePasswords';
import { addSampleTasks } from './addSampleTasks';
import { deleteSampleRecords } from './deleteSampleRecords';

/** Sets up an erased device with the test logins, and fills it with invented records. */
export async function loadSampleData(
  services: PlatformServices,
  { includeRecords, includeDeletedRecords, signIn }: SampleDataOptions,
): Promise<void> {
  const { database } = await setUpTestDevice(services, signIn);
  if (includeRecords) await addSampleRecords(database, services);
  if (includeDeletedRecords) deleteSampleRecords(database.store, services.clock.now());
}

export async function addSampleRecords(
  database: LocalDatabase,
  services: PlatformServices,
): Promise<void> {
  const today = toLocalDate(services.clock.now());
  const context = { services, database, records: database.records, today };
  await addSampleTasks(context);
  await addSampleFinance(context);
  addSampleBills(context);
  await addSampleCalendar(context);
  await addSampleHabits(context);
  await addSampleGoals(context);
  await addSampleNotes(context);
  await addSampleDocuments(context);
  await addSamplePasswords(context);
  await addSampleNotifications(context);
}
