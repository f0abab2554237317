import {useCallback, useEffect} from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  getCircleState,
  type CircleState,
} from '../../domain/breathing/guidance';
import type {BreathingRun} from '../../domain/breathing/run';

const STALL_THRESHOLD_MS = 100;

/**
 * Samples the timeline on the UI thread on every frame. `onStall` is called on the
 * first frame after a gap, so that the words can catch up together with the circle.
 */
export function useCircleState(
  {status, timeline, originMs, elapsedMs}: BreathingRun,
  onStall: () => void,
): SharedValue<CircleState> {
  const circleState = useSharedValue<CircleState>({size: 0, shimmer: 0});
  const minOffsetMs = useSharedValue(0);
  const pausedAtMs = status === 'running' ? null : elapsedMs;

  const frameCallback = useFrameCallback(
    useCallback(
      ({timestamp, timeSincePreviousFrame}: FrameInfo) => {
        'worklet';
        // `timestamp` is on the clock of the JS thread's performance.now(). A worklet's own
        // performance.now() is not, since on iOS it includes the device's sleep. It only
        // measures how late a frame runs: a delayed frame can keep its old timestamp.
        const offsetMs = performance.now() - timestamp;
        if (timeSincePreviousFrame === null || offsetMs < minOffsetMs.get()) {
          minOffsetMs.set(offsetMs);
        }
        const delayMs = offsetMs - minOffsetMs.get();
        circleState.set(
          getCircleState(timeline, timestamp + delayMs - originMs),
        );
        if ((timeSincePreviousFrame ?? 0) + delayMs > STALL_THRESHOLD_MS) {
          scheduleOnRN(onStall);
        }
      },
      [circleState, minOffsetMs, onStall, originMs, timeline],
    ),
  );

  useEffect(() => {
    frameCallback.setActive(pausedAtMs === null);
    if (pausedAtMs !== null) {
      circleState.set(getCircleState(timeline, pausedAtMs));
    }
  }, [circleState, frameCallback, pausedAtMs, timeline]);

  return circleState;
}
