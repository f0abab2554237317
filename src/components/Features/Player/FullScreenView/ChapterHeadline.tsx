import {View} from 'react-native';
import {formatClock} from '../../../../domain/duration';
import {
  getCurrentChapter,
  getNextChapter,
  getRemainingSec,
} from '../../../../domain/playback/selectors';
import {usePlayback} from '../../../../hooks/Player/usePlayback';
import {AppText} from '../../../UI/AppText';
import {BufferingLabel} from '../BufferingLabel';
import {styles} from './styles';

// Already twice the body size. Much larger text would cover the instructor.
const HEADLINE_PROPS = {
  variant: 'display',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.15,
} as const;

function TimeLeft() {
  const remainingSec = usePlayback(getRemainingSec);
  return (
    <AppText {...HEADLINE_PROPS} style={styles.timeLeft}>
      {formatClock(remainingSec)} left
    </AppText>
  );
}

export function ChapterHeadline({hasNextChapter}: {hasNextChapter: boolean}) {
  const chapter = usePlayback(getCurrentChapter);
  const nextChapter = usePlayback(getNextChapter);
  return (
    <View style={styles.headline}>
      <View style={styles.headlineRow}>
        <AppText {...HEADLINE_PROPS} role="heading" style={styles.chapter}>
          {chapter?.title}
        </AppText>
        <BufferingLabel />
        <TimeLeft />
      </View>
      {hasNextChapter && nextChapter && (
        <AppText {...HEADLINE_PROPS} style={styles.nextChapter}>
          Next: {nextChapter.title}
        </AppText>
      )}
    </View>
  );
}
