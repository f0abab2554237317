import {useCallback, useState} from 'react';
import {hasFadedOut} from '../../domain/playback/selectors';
import {useHardwareBack} from '../General/useHardwareBack';
import {useIdleTimeout} from './useIdleTimeout';
import {usePlayback} from './usePlayback';

const DIM_TIMEOUT_MS = 15_000;

/** Dims a nidra. Only the user wakes the screen: an end, a pause or an error leaves it dark. */
export function useDimming(canAutoHide: boolean) {
  const isFadedOut = usePlayback(hasFadedOut);
  const isNidraPlaying = usePlayback(
    ({session, phase}) => session.category === 'nidra' && phase === 'playing',
  );
  const {isIdle, setIsIdle, restartTimeout} = useIdleTimeout(
    DIM_TIMEOUT_MS,
    canAutoHide && (isNidraPlaying || isFadedOut),
  );
  const dimScreen = useCallback(() => setIsIdle(true), [setIsIdle]);
  const wakeScreen = useCallback(() => setIsIdle(false), [setIsIdle]);

  // Set during rendering, so that no commit shows a lit screen after the fade.
  const [wasFadedOut, setWasFadedOut] = useState(isFadedOut);
  if (isFadedOut !== wasFadedOut) {
    setWasFadedOut(isFadedOut);
    setIsIdle(isIdle || isFadedOut);
  }
  useHardwareBack(isIdle ? wakeScreen : null);

  return {isDimmed: isIdle, dimScreen, wakeScreen, restartTimeout};
}
