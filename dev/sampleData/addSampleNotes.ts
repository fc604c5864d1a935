import type { SampleContext } from './SampleContext';

export async function addSampleNotes(context: SampleContext): Promise<void> {
  await Promise.resolve(context);
}
