import type {PainArea} from '../answers';
import {convertToElapsed, type PlannedChapter, type PlaybackPlan} from './plan';

const WARNING_MARGIN_SEC = 10;

export function listLoadedAreas(
  chapter: PlannedChapter,
  painAreas: readonly PainArea[],
): PainArea[] {
  return (chapter.loads ?? []).filter(area => painAreas.includes(area));
}

/**
 * The chapter that loads one of `painAreas` and starts within 10 s. It is still
 * returned for its first 10 s, since reaching the phone from the mat takes time.
 */
export function findWarnedChapter(
  plan: PlaybackPlan,
  positionSec: number,
  painAreas: readonly PainArea[],
): PlannedChapter | undefined {
  const elapsedSec = convertToElapsed(plan, positionSec);
  return plan.includedChapters.find(
    chapter =>
      positionSec < chapter.endSec &&
      listLoadedAreas(chapter, painAreas).length > 0 &&
      Math.abs(convertToElapsed(plan, chapter.startSec) - elapsedSec) <=
        WARNING_MARGIN_SEC,
  );
}
