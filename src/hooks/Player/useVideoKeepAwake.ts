import {isRunning} from '../../domain/playback/selectors';
import {useKeepAwake} from '../General/useKeepAwake';
import {useIdleTimeout} from './useIdleTimeout';
import {usePlayback, usePlayerSession} from './usePlayback';

/** Long enough to rest in a pose, without draining a forgotten phone. */
const PAUSE_TIMEOUT_MS = 10 * 60_000;

export function useVideoKeepAwake(): void {
  const isVideo = usePlayerSession().mediaType === 'video';
  const isActive = usePlayback(isRunning);
  const isPaused = usePlayback(({phase}) => phase === 'paused');
  const {isIdle, setIsIdle} = useIdleTimeout(
    PAUSE_TIMEOUT_MS,
    isVideo && isPaused,
  );
  if (isIdle && !isPaused) {
    setIsIdle(false);
  }
  useKeepAwake(isVideo && (isActive || (isPaused && !isIdle)));
}
