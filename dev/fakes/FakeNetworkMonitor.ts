import type { NetworkMonitor } from '@daykeep/core/platform';
import { ListenerSet } from './ListenerSet';

export class FakeNetworkMonitor implements NetworkMonitor {
  private hasConnection = true;
  private readonly listeners = new ListenerSet<boolean>();

  isConnected(): boolean {
    return this.hasConnection;
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    return this.listeners.add(listener);
  }

  setConnected(isConnected: boolean): void {
    if (isConnected === this.hasConnection) return;
    this.hasConnection = isConnected;
    this.listeners.emit(isConnected);
  }
}
