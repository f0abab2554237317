import {roundToMinutes} from './duration';
import type {Category, FocusTag, ListedSession} from './session';

export const DURATION_RANGES = ['short', 'medium', 'long'] as const;

export type DurationRange = (typeof DURATION_RANGES)[number];

export interface LibraryFilter {
  category: Category;
  durationRange: DurationRange | 'any';
  focusTag: FocusTag | 'any';
}

/** Uses the rounded minutes, so that the range agrees with the length shown on the item. */
function getDurationRange(durationSec: number): DurationRange {
  const minutes = roundToMinutes(durationSec);
  if (minutes <= 10) {
    return 'short';
  }
  return minutes <= 20 ? 'medium' : 'long';
}

export function filterSessions(
  sessions: readonly ListedSession[],
  {category, durationRange, focusTag}: LibraryFilter,
): ListedSession[] {
  return sessions.filter(
    session =>
      session.category === category &&
      (durationRange === 'any' ||
        getDurationRange(session.durationSec) === durationRange) &&
      (focusTag === 'any' || session.focusTags.includes(focusTag)),
  );
}
