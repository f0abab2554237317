import {findWarnedChapter} from '../../domain/playback/painWarning';
import type {PlannedChapter} from '../../domain/playback/plan';
import {useAppSelector} from '../../redux/hooks';
import {selectPainAreas} from '../../redux/selectors/player';
import {usePlayback} from './usePlayback';

export function useWarnedChapter(): PlannedChapter | undefined {
  const painAreas = useAppSelector(selectPainAreas);
  return usePlayback(({plan, positionSec, failure}) =>
    failure === null
      ? findWarnedChapter(plan, positionSec, painAreas)
      : undefined,
  );
}
