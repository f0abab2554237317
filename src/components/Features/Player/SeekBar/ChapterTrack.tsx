import {View} from 'react-native';
import {
  clamp,
  convertToPosition,
  getChapterLength,
  type PlaybackPlan,
} from '../../../../domain/playback/plan';
import {styles} from './styles';

interface ChapterTrackProps {
  plan: PlaybackPlan;
  elapsedSec: number;
}

export function ChapterTrack({plan, elapsedSec}: ChapterTrackProps) {
  const positionSec = convertToPosition(plan, elapsedSec);
  return (
    <View style={styles.track}>
      {plan.includedChapters.map(chapter => {
        const lengthSec = getChapterLength(chapter);
        const fraction = clamp(
          (positionSec - chapter.startSec) / lengthSec,
          0,
          1,
        );
        return (
          <View key={chapter.key} style={{flex: lengthSec}}>
            <View style={styles.segment}>
              <View style={[styles.fill, {width: `${fraction * 100}%`}]} />
            </View>
          </View>
        );
      })}
    </View>
  );
}
