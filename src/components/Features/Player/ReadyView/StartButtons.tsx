import Play from 'lucide-react-native/icons/play';
import {formatMinutes} from '../../../../domain/duration';
import {
  canResume,
  getRemainingSec,
} from '../../../../domain/playback/selectors';
import {
  usePlayback,
  usePlaybackController,
} from '../../../../hooks/Player/usePlayback';
import {Button} from '../../../UI/Button';
import {TextButton} from '../../../UI/TextButton';

export function StartButtons() {
  const {sendEvent} = usePlaybackController();
  const isResuming = usePlayback(canResume);
  const label = usePlayback(state =>
    isResuming
      ? `Continue · ${formatMinutes(getRemainingSec(state))} left`
      : `Play · ${formatMinutes(state.plan.lengthSec)}`,
  );
  return (
    <>
      <Button
        icon={Play}
        isIconFilled
        label={label}
        onPress={() => sendEvent({type: 'play'})}
      />
      {isResuming && (
        <TextButton
          label="Start again"
          isCentered
          onPress={() => sendEvent({type: 'restart'})}
        />
      )}
    </>
  );
}
