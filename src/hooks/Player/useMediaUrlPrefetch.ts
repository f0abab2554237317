import {useEffect} from 'react';
import type {ListedSession} from '../../domain/session';
import {useAppDispatch} from '../../redux/hooks';
import {prefetchMediaUrl} from '../../redux/thunks/mediaUri';

/** Skips rows that are only scrolled or filtered past. */
const PREFETCH_DELAY_MS = 500;

/** Call it from a control that opens `session`. */
export function useMediaUrlPrefetch(session: ListedSession | null): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!session) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(prefetchMediaUrl(session)),
      PREFETCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, session]);
}
