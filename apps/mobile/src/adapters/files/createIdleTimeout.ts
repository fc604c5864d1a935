export interface IdleTimeout {
  /** Rejects once `timeoutMs` has passed since the creation or the last `restart`. */
  expiration: Promise<never>;
  restart(): void;
  /** After this call `restart` has no effect. */
  cancel(): void;
}

export function createIdleTimeout(timeoutMs: number, onExpire: () => void): IdleTimeout {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isCancelled = false;
  let rejectExpiration: (error: Error) => void;
  const expiration = new Promise<never>((_resolve, reject) => {
    rejectExpiration = reject;
  });

  function restart(): void {
    if (isCancelled) return;
    clearTimeout(timer);
    timer = setTimeout(() => {
      rejectExpiration(new Error(`No progress for ${timeoutMs} ms`));
      onExpire();
    }, timeoutMs);
  }

  function cancel(): void {
    isCancelled = true;
    clearTimeout(timer);
  }

  restart();
  return { expiration, restart, cancel };
}
