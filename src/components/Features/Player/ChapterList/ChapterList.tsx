import {getChapterListTitle} from '../../../../constants/playerLabels';
import type {PlannedChapter} from '../../../../domain/playback/plan';
import {getCurrentChapter} from '../../../../domain/playback/selectors';
import {useChapterSelection} from '../../../../hooks/Player/useChapterSelection';
import {
  usePlayback,
  usePlayerSession,
} from '../../../../hooks/Player/usePlayback';
import {AppText} from '../../../UI/AppText';
import {Card} from '../../../UI/Card';
import {ChapterRow} from './ChapterRow';
import {styles} from './styles';

interface ChapterListProps {
  onSelect?: (chapter: PlannedChapter) => void;
}

export function ChapterList({onSelect}: ChapterListProps) {
  const {category} = usePlayerSession();
  const {chapters, requiredChapter, isIncluded, toggleChapter} =
    useChapterSelection();
  const currentChapter = usePlayback(
    state => onSelect && getCurrentChapter(state),
  );
  if (chapters.length < 2) {
    return null;
  }
  return (
    <Card
      role="group"
      aria-label={getChapterListTitle(category)}
      style={styles.card}>
      <AppText variant="secondary" color="textSecondary" style={styles.hint}>
        {requiredChapter
          ? 'One part needs to stay in.'
          : "Untick anything you'd rather leave out."}
      </AppText>
      {chapters.map(chapter => (
        <ChapterRow
          key={chapter.key}
          chapter={chapter}
          isIncluded={isIncluded(chapter)}
          isRequired={chapter === requiredChapter}
          isCurrent={chapter === currentChapter}
          onToggle={() => toggleChapter(chapter)}
          onSelect={onSelect && (() => onSelect(chapter))}
        />
      ))}
    </Card>
  );
}
