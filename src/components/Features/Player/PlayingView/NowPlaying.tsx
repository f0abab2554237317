import {View} from 'react-native';
import {describeLoadedAreas} from '../../../../constants/playerLabels';
import {listLoadedAreas} from '../../../../domain/playback/painWarning';
import {getChapterIndex} from '../../../../domain/playback/plan';
import {
  usePlayback,
  usePlayerSession,
} from '../../../../hooks/Player/usePlayback';
import {useAppSelector} from '../../../../redux/hooks';
import {selectPainAreas} from '../../../../redux/selectors/player';
import {AppText} from '../../../UI/AppText';

/** A video leads with its chapter, and audio with the session's title. */
export function NowPlaying() {
  const {title, category, mediaType} = usePlayerSession();
  const plan = usePlayback(state => state.plan);
  const index = usePlayback(state =>
    getChapterIndex(state.plan, state.positionSec),
  );
  const painAreas = useAppSelector(selectPainAreas);
  const chapter =
    plan.chapters.length > 1 ? plan.includedChapters[index] : undefined;
  const loadedAreas = chapter ? listLoadedAreas(chapter, painAreas) : [];
  const ordinal = `${index + 1} of ${plan.includedChapters.length}`;
  const isVideo = mediaType === 'video';

  return (
    <View>
      {chapter && isVideo && (
        <AppText variant="overline" color="accent" isCentered>
          {ordinal}
          {loadedAreas.length > 0 && ` · ${describeLoadedAreas(loadedAreas)}`}
        </AppText>
      )}
      <AppText
        role="heading"
        variant={isVideo ? 'display' : 'title'}
        isCentered>
        {chapter && isVideo ? chapter.title : title}
      </AppText>
      {chapter && !isVideo && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {category === 'nidra' ? 'Stage' : 'Part'} {ordinal} · {chapter.title}
        </AppText>
      )}
    </View>
  );
}
