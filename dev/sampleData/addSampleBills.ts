import type { SampleContext } from './SampleContext';

export async function addSampleBills(context: SampleContext): Promise<void> {
  await Promise.resolve(context);
}
