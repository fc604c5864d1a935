import { useRef, useState } from 'react';
import { getRequestErrorMessage } from './getRequestErrorMessage';

interface RequestState {
  isPending: boolean;
  errorMessage: string | null;
  /** Never rejects. A call is ignored while an earlier one is pending. */
  runRequest(request: () => Promise<void>): Promise<void>;
  clearError(): void;
}

export function useRequest(getErrorMessage = getRequestErrorMessage): RequestState {
  const [isPending, setPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isRunning = useRef(false);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setPending(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    isRunning.current = false;
    setPending(false);
  }

  return { isPending, errorMessage, runRequest, clearError: () => setErrorMessage(null) };
}
