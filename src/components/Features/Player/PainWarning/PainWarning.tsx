import SkipForward from 'lucide-react-native/icons/skip-forward';
import {View} from 'react-native';
import {describeLoadedAreas} from '../../../../constants/playerLabels';
import {listLoadedAreas} from '../../../../domain/playback/painWarning';
import type {PlannedChapter} from '../../../../domain/playback/plan';
import {useAnnouncement} from '../../../../hooks/General/useAnnouncement';
import {useIsLargeText} from '../../../../hooks/General/useIsLargeText';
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

/** Keeps Skip on screen without scrolling. */
const MAX_FONT_SCALE = 1.6;

interface PainWarningProps {
  chapter: PlannedChapter;
  /** Sizes the text to be read from the mat. */
  isLarge?: boolean;
}

export function PainWarning({chapter, isLarge}: PainWarningProps) {
  const {sendEvent} = usePlaybackController();
  const painAreas = useAppSelector(selectPainAreas);
  const hasBegun = usePlayback(state => state.positionSec >= chapter.startSec);
  const isStacked = useIsLargeText() && !isLarge;
  const warning = describeLoadedAreas(listLoadedAreas(chapter, painAreas));
  useAnnouncement(`${chapter.title}. ${warning}. You can skip it.`);

  return (
    <Card style={[styles.card, isStacked ? styles.buttonFirst : styles.row]}>
      <View
        role="status"
        aria-live="polite"
        collapsable={false}
        style={!isStacked && styles.text}>
        <AppText
          variant={isLarge ? 'heading' : 'secondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          color="ink">
          {hasBegun ? 'Now' : 'Coming up'}: {chapter.title}
        </AppText>
        <AppText
          variant={isLarge ? 'display' : 'bodyStrong'}
          maxFontSizeMultiplier={isLarge ? 1 : MAX_FONT_SCALE}
          color="ink">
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
