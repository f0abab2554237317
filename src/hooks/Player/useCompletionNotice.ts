import {useIsScreenReaderEnabled} from '../General/useIsScreenReaderEnabled';
import {useIdleTimeout} from './useIdleTimeout';
import {usePlayback} from './usePlayback';

const PROMINENCE_MS = 10_000;

/**
 * The small "Well done" panel. `creditedDate` is null if a screen reader would speak it over a
 * nidra. Where room is short, the panel gives way to the session once `isProminent` is false.
 */
export function useCompletionNotice() {
  const isSpoken = useIsScreenReaderEnabled();
  const creditedDate = usePlayback(state =>
    isSpoken && state.session.category === 'nidra' ? null : state.creditedDate,
  );
  const {isIdle} = useIdleTimeout(PROMINENCE_MS, creditedDate !== null);
  return {creditedDate, isProminent: creditedDate !== null && !isIdle};
}
