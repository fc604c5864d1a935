import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog, type ChoiceOptions } from './ConfirmDialog';

const rootHostId = 'root';

interface DialogRequest {
  id: number;
  options: ChoiceOptions;
  settle: (value: string | null) => void;
}

interface DialogControls {
  requestChoice: (options: ChoiceOptions) => Promise<string | null>;
  /** Makes `hostId` the outlet that shows dialogs, until the returned function is called. */
  registerHost: (hostId: string) => () => void;
}

const ControlsContext = createContext<DialogControls | null>(null);
const ActiveDialogContext = createContext<{ request?: DialogRequest; hostId?: string }>({});

/** Shows requested dialogs one at a time, in order. */
export function ConfirmProvider({ children }: { children: ReactNode }): ReactNode {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const [hostIds, setHostIds] = useState([rootHostId]);
  const nextRequestId = useRef(0);

  const requestChoice = useCallback((options: ChoiceOptions) => {
    Keyboard.dismiss();
    const id = nextRequestId.current++;
    return new Promise<string | null>((resolve) => {
      function settle(value: string | null): void {
        setRequests((current) => current.filter((request) => request.id !== id));
        resolve(value);
      }
      setRequests((current) => [...current, { id, options, settle }]);
    });
  }, []);

  const registerHost = useCallback((hostId: string) => {
    setHostIds((current) => [...current, hostId]);
    return () => setHostIds((current) => current.filter((id) => id !== hostId));
  }, []);

  const controls = useMemo(() => ({ requestChoice, registerHost }), [requestChoice, registerHost]);

  return (
    <ControlsContext value={controls}>
      <ActiveDialogContext value={{ request: requests[0], hostId: hostIds.at(-1) }}>
        {children}
        <ConfirmOutlet hostId={rootHostId} />
      </ActiveDialogContext>
    </ControlsContext>
  );
}

export function ConfirmOutlet({ hostId }: { hostId: string }): ReactNode {
  const { request, hostId: activeHostId } = useContext(ActiveDialogContext);
  if (!request || hostId !== activeHostId) return null;
  return <ConfirmDialog key={request.id} {...request.options} onResult={request.settle} />;
}

export function useDialogControls(): DialogControls {
  const controls = useContext(ControlsContext);
  if (!controls) throw new Error('Sheets and dialogs require a UiProvider or OverlayProvider.');
  return controls;
}
