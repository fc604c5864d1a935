import type { SampleContext } from './SampleContext';

export async function addSamplePasswords(context: SampleContext): Promise<void> {
  await Promise.resolve(context);
}
