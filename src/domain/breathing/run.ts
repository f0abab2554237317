import {
  getCircleState,
  getNextChangeMs,
  getRemainingSec,
  getSegment,
} from './guidance';
import type {Rhythm} from './options';
import {createTimeline, type SegmentKind, type Timeline} from './timeline';

export const BREATH_CUES = ['inhale', 'hold', 'exhale', 'finish'] as const;

export type BreathCue = (typeof BREATH_CUES)[number];

/** A later cue would put someone with closed eyes out of time, so it is dropped. */
const MAX_CUE_DELAY_MS = 300;

const SEGMENT_CUES: Record<SegmentKind, BreathCue | null> = {
  leadIn: null,
  inhale: 'inhale',
  secondInhale: 'inhale',
  holdFull: 'hold',
  exhale: 'exhale',
  holdEmpty: 'hold',
  rest: null,
};

export interface BreathingRun {
  status: 'running' | 'paused' | 'finished';
  /** Covers the time since the last start or resume. */
  timeline: Timeline;
  /** The monotonic clock's reading at the start of `timeline`. */
  originMs: number;
  /** The position in `timeline` at the last update. */
  elapsedMs: number;
}

export function startRun(timeline: Timeline, nowMs: number): BreathingRun {
  return {status: 'running', timeline, originMs: nowMs, elapsedMs: 0};
}

export function isRunComplete({timeline, elapsedMs}: BreathingRun): boolean {
  return elapsedMs >= timeline.completionMs;
}

/** The clock reading from which `advanceRun` returns a new value. */
export function getNextUpdateMs(run: BreathingRun): number {
  return run.originMs + getNextChangeMs(run.timeline, run.elapsedMs);
}

/** Returns `run` itself if no change is due. */
export function advanceRun(run: BreathingRun, nowMs: number): BreathingRun {
  const elapsedMs = nowMs - run.originMs;
  if (
    run.status !== 'running' ||
    elapsedMs < getNextChangeMs(run.timeline, run.elapsedMs)
  ) {
    return run;
  }
  const status = elapsedMs >= run.timeline.endMs ? 'finished' : 'running';
  return {...run, status, elapsedMs};
}

/** A complete run has nothing left to resume, so it finishes. */
export function pauseRun(run: BreathingRun, nowMs: number): BreathingRun {
  if (run.status !== 'running') {
    return run;
  }
  const current = {...run, elapsedMs: nowMs - run.originMs};
  return {...current, status: isRunComplete(current) ? 'finished' : 'paused'};
}

/** Restarts the interrupted breath after a new lead-in, for the time that was left. */
export function resumeRun(
  run: BreathingRun,
  rhythm: Rhythm,
  nowMs: number,
): BreathingRun {
  if (run.status !== 'paused') {
    return run;
  }
  const {timeline, elapsedMs} = run;
  return startRun(
    createTimeline(rhythm, getRemainingSec(timeline, elapsedMs), {
      size: getCircleState(timeline, elapsedMs).size,
      breathIndex: getSegment(timeline, elapsedMs).breathIndex,
    }),
    nowMs,
  );
}

/** The cue for a boundary between the two updates, if it is still on time. */
export function getDueCue(
  previous: BreathingRun,
  {status, timeline, elapsedMs}: BreathingRun,
): BreathCue | null {
  const isDue = (boundaryMs: number) =>
    previous.elapsedMs < boundaryMs &&
    boundaryMs <= elapsedMs &&
    elapsedMs <= boundaryMs + MAX_CUE_DELAY_MS;

  if (isDue(timeline.endMs)) {
    return 'finish';
  }
  const {kind, startMs} = getSegment(timeline, elapsedMs);
  return status === 'running' && isDue(startMs) ? SEGMENT_CUES[kind] : null;
}
