import type { SampleContext } from './SampleContext';

export async function addSampleNotifications(context: SampleContext): Promise<void> {
  await Promise.resolve(context);
}
