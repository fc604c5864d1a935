import type { Haptics } from '@daykeep/core/platform';

type Feedback = Parameters<Haptics['trigger']>[0];

export class FakeHaptics implements Haptics {
  readonly triggeredFeedback: Feedback[] = [];

  trigger(feedback: Feedback): void {
    this.triggeredFeedback.push(feedback);
  }
}
