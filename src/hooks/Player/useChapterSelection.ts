import {toggleValue} from '../../domain/answers';
import {findSleepStop, type PlannedChapter} from '../../domain/playback/plan';
import {useAppDispatch} from '../../redux/hooks';
import {
  chaptersExcluded,
  nidraOptionsChanged,
} from '../../redux/slice/playerSlice';
import {usePlayback, usePlayerSession} from './usePlayback';

export function useChapterSelection() {
  const dispatch = useAppDispatch();
  const session = usePlayerSession();
  const plan = usePlayback(state => state.plan);
  const sleepStopSec = findSleepStop(session) ?? Infinity;
  const isIncluded = (chapter: PlannedChapter) =>
    plan.includedChapters.includes(chapter);
  const isAfterSleepStop = (chapter: PlannedChapter) =>
    plan.endsInSleep && chapter.startSec >= sleepStopSec;

  /** Excluding a nidra's return stage is the same choice as "Let me sleep". */
  function toggleChapter(chapter: PlannedChapter) {
    if (isAfterSleepStop(chapter)) {
      dispatch(nidraOptionsChanged({ending: 'return'}));
    } else if (chapter.startSec === sleepStopSec && isIncluded(chapter)) {
      dispatch(nidraOptionsChanged({ending: 'sleep'}));
    } else {
      const excludedKeys = plan.chapters
        .filter(other => !isIncluded(other) && !isAfterSleepStop(other))
        .map(({key}) => key);
      dispatch(
        chaptersExcluded({
          sessionId: session.id,
          chapterKeys: toggleValue(excludedKeys, chapter.key),
        }),
      );
    }
  }

  // One chapter must remain under either ending.
  const remaining = plan.includedChapters.filter(
    ({startSec}) => startSec < sleepStopSec,
  );
  const requiredChapter = remaining.length === 1 ? remaining[0] : undefined;

  return {chapters: plan.chapters, requiredChapter, isIncluded, toggleChapter};
}
