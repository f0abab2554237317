import type {LocalDate} from '../../domain/localDate';
import {useIsScreenReaderEnabled} from '../General/useIsScreenReaderEnabled';
import {usePlayback} from './usePlayback';

/** The day for the small "Well done" panel. Null if a screen reader would speak it over a nidra. */
export function useCompletionNoticeDate(): LocalDate | null {
  const isSpoken = useIsScreenReaderEnabled();
  return usePlayback(({session, creditedDate}) =>
    isSpoken && session.category === 'nidra' ? null : creditedDate,
  );
}
