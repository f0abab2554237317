import {getPainAreas, type Answers} from './answers';
import type {FocusTag, ListedSession} from './session';

export interface Recommendation {
  session: ListedSession;
  /** The answer that the session matches; null for the fallback to the newest session. */
  matchedTag: FocusTag | null;
}

function compareNewestFirst(
  first: ListedSession,
  second: ListedSession,
): number {
  return Date.parse(second.publishedAt) - Date.parse(first.publishedAt);
}

function countMatches(
  session: ListedSession,
  tags: readonly FocusTag[],
): number {
  return tags.filter(tag => session.focusTags.includes(tag)).length;
}

/**
 * Among sessions that match an answer, prefers one that fits `minutesAvailable`,
 * then more pain areas matched, then more reasons matched, then the newest.
 */
export function recommendSession(
  sessions: readonly ListedSession[],
  answers: Answers,
): Recommendation | null {
  const painAreas = getPainAreas(answers);
  const answerTags = [...painAreas, ...answers.reasons];
  const matching = sessions.filter(
    session => countMatches(session, answerTags) > 0,
  );
  const fitting = matching.filter(
    session => session.durationSec <= answers.minutesAvailable * 60,
  );
  const candidates =
    [fitting, matching, sessions].find(group => group.length > 0) ?? [];

  const [best] = [...candidates].sort(
    (first, second) =>
      countMatches(second, painAreas) - countMatches(first, painAreas) ||
      countMatches(second, answers.reasons) -
        countMatches(first, answers.reasons) ||
      compareNewestFirst(first, second),
  );
  if (!best) {
    return null;
  }
  return {
    session: best,
    matchedTag: answerTags.find(tag => best.focusTags.includes(tag)) ?? null,
  };
}
