import type { SampleContext } from './SampleContext';

export async function addSampleHabits(context: SampleContext): Promise<void> {
  await Promise.resolve(context);
}
