import type { SampleContext } from './SampleContext';

export async function addSampleDocuments(context: SampleContext): Promise<void> {
  await Promise.resolve(context);
}
