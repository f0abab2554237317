import {useIdleTimeout} from './useIdleTimeout';
import {usePlayback} from './usePlayback';

const HIDE_TIMEOUT_MS = 5000;

export function useControlsVisibility(canAutoHide: boolean) {
  const isEnabled =
    usePlayback(({phase}) => phase === 'playing') && canAutoHide;
  const {isIdle, setIsIdle, restartTimeout} = useIdleTimeout(
    HIDE_TIMEOUT_MS,
    isEnabled,
  );
  if (isIdle && !isEnabled) {
    setIsIdle(false);
  }
  return {
    areVisible: !isIdle,
    showControls: () => setIsIdle(false),
    restartTimeout,
  };
}
