/** React Native's `AbortSignal` has no method for this. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new Error('operation was aborted');
}
