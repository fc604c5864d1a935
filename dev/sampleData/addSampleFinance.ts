import type { SampleContext } from './SampleContext';

export async function addSampleFinance(context: SampleContext): Promise<void> {
  await Promise.resolve(context);
}
