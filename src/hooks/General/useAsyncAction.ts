import {useState} from 'react';
import {logFailure} from '../../services/logging';

/** Tracks whether an action that the user started is running or has failed. */
export function useAsyncAction<Args extends unknown[]>(
  operation: string,
  action: (...args: Args) => Promise<unknown>,
) {
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');

  async function run(...args: Args): Promise<void> {
    setStatus('running');
    try {
      await action(...args);
      setStatus('idle');
    } catch (error) {
      logFailure(operation, error);
      setStatus('failed');
    }
  }

  return {run, isRunning: status === 'running', hasFailed: status === 'failed'};
}
