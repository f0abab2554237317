import SkipForward from 'lucide-react-native/icons/skip-forward';
import {View} from 'react-native';
import {describeLoadedAreas} from '../../../../constants/playerLabels';
import {listLoadedAreas} from '../../../../domain/playback/painWarning';
import type {PlannedChapter} from '../../../../domain/playback/plan';
import {useAnnouncement} from '../../../../hooks/General/useAnnouncement';
import {
  usePlayback,
  usePlaybackController,
} from '../../../../hooks/Player/usePlayback';
import {useAppSelector} from '../../../../redux/hooks';
import {selectPainAreas} from '../../../../redux/selectors/player';
import {AppText} from '../../../UI/AppText';
import {Card} from '../../../UI/Card';
import {Icon} from '../../../UI/Icon';
import {Touchable} from '../../../UI/Touchable';
import {styles} from './styles';

interface PainWarningProps {
  chapter: PlannedChapter;
  /** Sizes the text to be read from the mat. */
  isLarge?: boolean;
}

export function PainWarning({chapter, isLarge}: PainWarningProps) {
  const {sendEvent} = usePlaybackController();
  const painAreas = useAppSelector(selectPainAreas);
  const hasBegun = usePlayback(state => state.positionSec >= chapter.startSec);
  const warning = describeLoadedAreas(listLoadedAreas(chapter, painAreas));
  useAnnouncement(`${chapter.title}. ${warning}. You can skip it.`);

  return (
    <Card style={styles.card}>
      <View role="status" aria-live="polite" style={styles.text}>
        <AppText variant={isLarge ? 'heading' : 'body'} color="ink">
          {hasBegun ? 'Now' : 'Coming up'}: {chapter.title}
        </AppText>
        <AppText variant={isLarge ? 'display' : 'heading'} color="ink">
          {warning}
        </AppText>
      </View>
      <Touchable
        aria-label={`Skip ${chapter.title}`}
        onPress={() => sendEvent({type: 'seekTo', positionSec: chapter.endSec})}
        style={styles.skipButton}>
        <Icon source={SkipForward} isFilled />
        <AppText variant={isLarge ? 'display' : 'heading'}>Skip</AppText>
      </Touchable>
    </Card>
  );
}
