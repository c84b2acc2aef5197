import { useRef, useState } from 'react';

export interface Submission<Input> {
  /** Does nothing while an earlier run is unfinished, even in the same tick. It never throws. */
  run: (input: Input) => void;
  busy: boolean;
  error: unknown;
  clearError: () => void;
}

/** One-at-a-time async work behind a button: sign-in, look-ups, sharing. */
export function useSubmit<Input = void>(work: (input: Input) => Promise<unknown>): Submission<Input> {
  const running = useRef(false);
  const [{ busy, error }, setState] = useState<{ busy: boolean; error?: unknown }>({ busy: false });

  function run(input: Input): void {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    const finish = (failure?: unknown): void => {
      running.current = false;
      setState({ busy: false, error: failure });
    };
    work(input).then(() => finish(), finish);
  }

  return { run, busy, error, clearError: () => setState((state) => ({ busy: state.busy })) };
}
