import { useRef, useState } from 'react';

type TaskState<Result> =
  | { status: 'idle' | 'pending' }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: unknown };

type AsyncTask<Result> = {
  state: TaskState<Result>;
  /** Does nothing while a task is pending, so that a double tap runs it once. */
  run(task: () => Promise<Result>): void;
};

export function useAsyncTask<Result = void>(): AsyncTask<Result> {
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  // Two taps can arrive before React renders the pending state.
  const isPendingRef = useRef(false);

  async function run(task: () => Promise<Result>): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setState({ status: 'pending' });
    try {
      setState({ status: 'succeeded', result: await task() });
    } catch (error) {
      setState({ status: 'failed', error });
    } finally {
      isPendingRef.current = false;
    }
  }

  return { state, run: (task) => void run(task) };
}
