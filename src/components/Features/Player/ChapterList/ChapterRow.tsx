import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';
import {describeLoadedAreas} from '../../../../constants/playerLabels';
import {formatMinutes} from '../../../../domain/duration';
import {listLoadedAreas} from '../../../../domain/playback/painWarning';
import {
  getChapterLength,
  type PlannedChapter,
} from '../../../../domain/playback/plan';
import {useIsLargeText} from '../../../../hooks/General/useIsLargeText';
import {useAppSelector} from '../../../../redux/hooks';
import {selectPainAreas} from '../../../../redux/selectors/player';
import {AppText} from '../../../UI/AppText';
import {Icon} from '../../../UI/Icon';
import {Touchable} from '../../../UI/Touchable';
import {styles} from './styles';

interface ChapterRowProps {
  chapter: PlannedChapter;
  isIncluded: boolean;
  isRequired: boolean;
  isCurrent: boolean;
  onToggle(): void;
  /** If set, pressing the row plays the chapter, and only its icon is the checkbox. */
  onSelect?: () => void;
}

export function ChapterRow({
  chapter,
  isIncluded,
  isRequired,
  isCurrent,
  onToggle,
  onSelect,
}: ChapterRowProps) {
  const loadedAreas = listLoadedAreas(chapter, useAppSelector(selectPainAreas));
  const isLargeText = useIsLargeText();
  const length = isIncluded
    ? formatMinutes(getChapterLength(chapter))
    : 'Left out';
  const summary = (
    <View style={[styles.summary, !isLargeText && styles.inlineSummary]}>
      <View style={styles.titles}>
        <AppText
          variant={isCurrent ? 'bodyStrong' : 'body'}
          color={isIncluded ? 'text' : 'textSecondary'}>
          {chapter.title}
        </AppText>
        {loadedAreas.length > 0 && (
          <AppText variant="secondary" color="accent">
            {describeLoadedAreas(loadedAreas)}
          </AppText>
        )}
      </View>
      <AppText
        variant="secondary"
        color={isCurrent ? 'accent' : 'textSecondary'}
        style={styles.length}>
        {isCurrent ? 'Now' : length}
      </AppText>
    </View>
  );

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={onSelect && `Include ${chapter.title}`}
        disabled={isRequired}
        onPress={onToggle}
        style={[styles.row, !onSelect && styles.fill]}>
        <View style={styles.checkbox}>
          <Icon
            source={isIncluded ? CircleCheck : Circle}
            color={isIncluded ? 'text' : 'textSecondary'}
          />
        </View>
        {!onSelect && summary}
      </Touchable>
      {onSelect && (
        <Touchable
          disabled={!isIncluded}
          onPress={onSelect}
          style={[styles.row, styles.fill]}>
          {summary}
        </Touchable>
      )}
    </View>
  );
}
