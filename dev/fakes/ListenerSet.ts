export class ListenerSet<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  get size(): number {
    return this.listeners.size;
  }

  /** Returns the unsubscribe function. */
  add(listener: (event: Event) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(event: Event): void {
    for (const listener of [...this.listeners]) listener(event);
  }
}
