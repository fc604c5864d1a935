import type { SecretKey } from '../keys';

/** The screens that share one unlock: all of Passwords, or one document's. */
export type VaultScope = 'passwords' | `document/${string}`;

/** The only holder of the vault key. It keeps the key while a screen retains the key's scope. */
export class VaultSession {
  private unlocked: { scope: VaultScope; vaultKey: SecretKey } | null = null;
  private readonly retainedScopes: VaultScope[] = [];
  private readonly listeners = new Set<() => void>();

  getKey(scope: VaultScope): SecretKey | null {
    return this.unlocked?.scope === scope ? this.unlocked.vaultKey : null;
  }

  /** Returns false, and keeps nothing, when the screen that asked has been left or locked. */
  unlock(scope: VaultScope, vaultKey: SecretKey): boolean {
    if (!this.retainedScopes.includes(scope)) return false;
    this.unlocked = { scope, vaultKey };
    this.listeners.forEach((listener) => listener());
    return true;
  }

  /** Returns the release function. */
  retainScope(scope: VaultScope): () => void {
    this.retainedScopes.push(scope);
    return () => {
      this.retainedScopes.splice(this.retainedScopes.indexOf(scope), 1);
      // During navigation, the next screen retains the scope later in the same task.
      void Promise.resolve().then(() => this.dropUnretainedKey());
    };
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  // The bytes are not zeroed: a save in progress would go on to encrypt with zeros.
  private dropUnretainedKey(): void {
    if (!this.unlocked || this.retainedScopes.includes(this.unlocked.scope)) return;
    this.unlocked = null;
    this.listeners.forEach((listener) => listener());
  }
}
