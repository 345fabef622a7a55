import { useRef, useState } from 'react';
import { failureMessage } from './failure';

export interface Attempt {
  busy: boolean;
  failure: string | undefined;
  /** Does nothing while earlier work is still under way. */
  run: (work: () => Promise<unknown>) => void;
  setFailure: (message: string | undefined) => void;
}

/** The state of a button that calls the server. */
export function useAttempt(): Attempt {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  function run(work: () => Promise<unknown>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    void work()
      .catch((error: unknown) => setFailure(failureMessage(error)))
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { busy, failure, run, setFailure };
}
