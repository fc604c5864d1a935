import type { AppLifecycle, LifecycleStatus } from '@daykeep/core/platform';
import { ListenerSet } from './ListenerSet';

export class FakeAppLifecycle implements AppLifecycle {
  private status: LifecycleStatus = 'active';
  private readonly listeners = new ListenerSet<LifecycleStatus>();

  getStatus(): LifecycleStatus {
    return this.status;
  }

  subscribe(listener: (status: LifecycleStatus) => void): () => void {
    return this.listeners.add(listener);
  }

  setStatus(status: LifecycleStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.listeners.emit(status);
  }
}
