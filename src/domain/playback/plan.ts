// A "position" is a time in the media file. An "elapsed" time counts included chapters only.
import type {Chapter, ListedSession} from '../session';
import type {PlaybackOptions} from './options';

export const SEEK_STEP_SEC = 15;

export interface PlannedChapter extends Chapter {
  /** Derived from the title, so that an exclusion survives a change of timings. */
  key: string;
  endSec: number;
}

export interface PlaybackPlan {
  /** A session without chapters has one, which spans it. */
  chapters: PlannedChapter[];
  /** Never empty. */
  includedChapters: PlannedChapter[];
  /** The position at which the last included chapter ends. */
  endSec: number;
  /** True if `endSec` is before the end of the media. */
  isCropped: boolean;
  lengthSec: number;
  endsInSleep: boolean;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getChapterLength(chapter: PlannedChapter): number {
  return chapter.endSec - chapter.startSec;
}

function listChapters(session: ListedSession): PlannedChapter[] {
  const playable = (session.chapters ?? []).filter(
    ({startSec}) => startSec < session.durationSec,
  );
  const chapters =
    playable.length > 0 ? playable : [{startSec: 0, title: session.title}];
  return chapters
    .map((chapter, index) => {
      const occurrence = chapters
        .slice(0, index)
        .filter(({title}) => title === chapter.title).length;
      return {
        ...chapter,
        key: `${chapter.title}#${occurrence}`,
        startSec: index === 0 ? 0 : chapter.startSec,
        endSec: chapters[index + 1]?.startSec ?? session.durationSec,
      };
    })
    .filter(chapter => getChapterLength(chapter) > 0);
}

/** The position at which "Let me sleep" stops, or null if the session has a single ending. */
export function findSleepStop(session: ListedSession): number | null {
  const returnStage = listChapters(session).find(
    ({kind, startSec}) => kind === 'return' && startSec > 0,
  );
  return session.category === 'nidra' && returnStage
    ? returnStage.startSec
    : null;
}

/** Exclusions that would leave nothing to play are ignored. */
export function createPlan(
  session: ListedSession,
  {ending, excludedChapterKeys}: PlaybackOptions,
): PlaybackPlan {
  const chapters = listChapters(session);
  const sleepStopSec = ending === 'sleep' ? findSleepStop(session) : null;
  const reachable = chapters.filter(
    ({startSec}) => startSec < (sleepStopSec ?? Infinity),
  );
  const selected = reachable.filter(
    ({key}) => !excludedChapterKeys.includes(key),
  );
  const includedChapters = selected.length > 0 ? selected : reachable;
  const endSec = Math.max(...includedChapters.map(chapter => chapter.endSec));
  return {
    chapters,
    includedChapters,
    endSec,
    isCropped: endSec < session.durationSec,
    lengthSec: includedChapters.reduce(
      (total, chapter) => total + getChapterLength(chapter),
      0,
    ),
    endsInSleep: sleepStopSec !== null,
  };
}

/** The index in `includedChapters` of the chapter that plays at or next after `positionSec`, else of the last. */
export function getChapterIndex(
  {includedChapters}: PlaybackPlan,
  positionSec: number,
): number {
  const index = includedChapters.findIndex(({endSec}) => positionSec < endSec);
  return index === -1 ? includedChapters.length - 1 : index;
}

/** `positionSec`, or the start of the next included chapter if it lies in an excluded one. */
export function skipExcluded(plan: PlaybackPlan, positionSec: number): number {
  const chapter = plan.includedChapters[getChapterIndex(plan, positionSec)];
  return Math.max(positionSec, chapter?.startSec ?? 0);
}

export function convertToElapsed(
  plan: PlaybackPlan,
  positionSec: number,
): number {
  return plan.includedChapters.reduce(
    (total, {startSec, endSec}) =>
      total + clamp(positionSec, startSec, endSec) - startSec,
    0,
  );
}

export function convertToPosition(
  plan: PlaybackPlan,
  elapsedSec: number,
): number {
  let offsetSec = Math.max(0, elapsedSec);
  for (const chapter of plan.includedChapters) {
    if (offsetSec < getChapterLength(chapter)) {
      return chapter.startSec + offsetSec;
    }
    offsetSec -= getChapterLength(chapter);
  }
  return plan.endSec;
}

/** The last rest chapter, included or not, if it starts after `positionSec`. */
export function findClosingRest(
  plan: PlaybackPlan,
  positionSec: number,
): PlannedChapter | undefined {
  return plan.chapters
    .filter(({kind, startSec}) => kind === 'rest' && startSec > positionSec)
    .pop();
}
