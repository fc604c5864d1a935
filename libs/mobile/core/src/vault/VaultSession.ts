import type { SecretKey } from '../keys';
import { ObservableValue } from '../storage';

/** The screens that share one unlock: all of Passwords, or one document's. */
export type VaultScope = 'passwords' | `document/${string}`;

interface ScopedKey {
  scope: VaultScope;
  vaultKey: SecretKey;
}

/** The only holder of the vault key. It keeps the key while a screen retains the key's scope. */
export class VaultSession {
  private readonly unlocked = new ObservableValue<ScopedKey | null>(null);
  private readonly retainedScopes: VaultScope[] = [];

  getKey(scope: VaultScope): SecretKey | null {
    const unlocked = this.unlocked.get();
    return unlocked?.scope === scope ? unlocked.vaultKey : null;
  }

  /** Returns false, and keeps nothing, when the screen that asked has been left or locked. */
  unlock(scope: VaultScope, vaultKey: SecretKey): boolean {
    if (!this.retainedScopes.includes(scope)) return false;
    this.unlocked.set({ scope, vaultKey });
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

  readonly subscribe = this.unlocked.subscribe;

  // The bytes are not zeroed: a save in progress would go on to encrypt with zeros.
  private dropUnretainedKey(): void {
    const unlocked = this.unlocked.get();
    if (unlocked && !this.retainedScopes.includes(unlocked.scope)) this.unlocked.set(null);
  }
}
