import type { Clipboard, Clock } from '@daykeep/core/platform';

export class FakeClipboard implements Clipboard {
  private text = '';
  /** Null unless the text is a secret. */
  private expiresAt: number | null = null;

  constructor(private readonly clock: Clock) {}

  copyText(text: string): void {
    this.text = text;
    this.expiresAt = null;
  }

  async copySecret(text: string, lifetimeMs: number): Promise<void> {
    this.text = text;
    this.expiresAt = this.clock.now() + lifetimeMs;
  }

  async clearSecret(): Promise<void> {
    if (this.expiresAt !== null) this.copyText('');
  }

  /** Returns what a paste would insert. */
  getText(): string {
    if (this.expiresAt !== null && this.clock.now() >= this.expiresAt) this.copyText('');
    return this.text;
  }
}
