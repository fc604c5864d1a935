import type { SampleContext } from './SampleContext';

export async function addSampleGoals(context: SampleContext): Promise<void> {
  await Promise.resolve(context);
}
