import type { SampleContext } from './SampleContext';

export async function addSampleCalendar(context: SampleContext): Promise<void> {
  await Promise.resolve(context);
}
