import type { SampleContext } from './SampleContext';

export async function addSampleTasks(context: SampleContext): Promise<void> {
  await Promise.resolve(context);
}
