import {useCallback, useEffect, useRef, useState} from 'react';

/** Sets `isIdle` after `timeoutMs` without `restartTimeout`, while `isEnabled`. Only the caller clears it. */
export function useIdleTimeout(timeoutMs: number, isEnabled: boolean) {
  const [isIdle, setIsIdle] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const restartTimeout = useCallback(() => {
    clearTimeout(timer.current);
    if (isEnabled && !isIdle) {
      timer.current = setTimeout(() => setIsIdle(true), timeoutMs);
    }
  }, [isEnabled, isIdle, timeoutMs]);

  useEffect(() => {
    restartTimeout();
    return () => clearTimeout(timer.current);
  }, [restartTimeout]);

  return {isIdle, setIsIdle, restartTimeout};
}
