import {getChapterListTitle} from '../../../../constants/playerLabels';
import type {PlannedChapter} from '../../../../domain/playback/plan';
import {
  usePlaybackController,
  usePlayerSession,
} from '../../../../hooks/Player/usePlayback';
import type {SheetName} from '../../../../hooks/Player/useOpenSheet';
import type {GradientName} from '../../../../theme/tokens';
import {Sheet} from '../../../Modals/Sheet';
import {ChapterList} from '../ChapterList';
import {AmbientSoundOptions} from './AmbientSoundOptions';
import {SleepTimerOptions} from './SleepTimerOptions';

interface PlayerSheetsProps {
  openSheet: SheetName | null;
  gradient: GradientName;
  onClose(): void;
}

export function PlayerSheets({openSheet, ...sheetProps}: PlayerSheetsProps) {
  const {sendEvent} = usePlaybackController();
  const {category} = usePlayerSession();

  function seekToChapter({startSec}: PlannedChapter) {
    sendEvent({type: 'seekTo', positionSec: startSec});
    sheetProps.onClose();
  }

  return (
    <>
      <Sheet
        {...sheetProps}
        title={getChapterListTitle(category)}
        isOpen={openSheet === 'chapters'}>
        <ChapterList onSelect={seekToChapter} />
      </Sheet>
      <Sheet
        {...sheetProps}
        title="Background sound"
        isOpen={openSheet === 'ambientSound'}>
        <AmbientSoundOptions />
      </Sheet>
      <Sheet
        {...sheetProps}
        title="Sleep timer"
        isOpen={openSheet === 'sleepTimer'}>
        <SleepTimerOptions onSelect={sheetProps.onClose} />
      </Sheet>
    </>
  );
}
