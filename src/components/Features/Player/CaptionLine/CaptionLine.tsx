import type {CaptionTrack} from '../../../../hooks/Player/useCaptions';
import {usePlayback} from '../../../../hooks/Player/usePlayback';
import {AppText} from '../../../UI/AppText';
import {styles} from './styles';

interface CaptionLineProps {
  track: NonNullable<CaptionTrack>;
  isOverPicture?: boolean;
}

export function CaptionLine({track, isOverPicture}: CaptionLineProps) {
  const text = usePlayback(({positionSec}) =>
    track === 'failed'
      ? "Captions aren't available right now."
      : track.find(
          ({startSec, endSec}) =>
            startSec <= positionSec && positionSec < endSec,
        )?.text,
  );
  if (isOverPicture && text === undefined) {
    return null;
  }
  return (
    <AppText
      variant={isOverPicture ? 'heading' : 'body'}
      color={isOverPicture ? 'text' : 'textSecondary'}
      isCentered
      style={isOverPicture ? styles.overPicture : styles.inline}>
      {text}
    </AppText>
  );
}
