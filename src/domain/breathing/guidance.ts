// Worklets are not hoisted, so each is defined before its first caller.
import {LEAD_IN_MS, type Segment, type Timeline} from './timeline';

const SHIMMER_PERIOD_MS = 3500;

export interface CircleState {
  /** From 0 (empty lungs) to 1 (full). */
  size: number;
  /** Oscillates from 0 to 1 and back while `size` is constant; otherwise 0. */
  shimmer: number;
}

/** A time outside the timeline gives its first or last segment. */
export function getSegment({segments}: Timeline, elapsedMs: number): Segment {
  'worklet';
  return segments.reduce((current, segment) =>
    segment.startMs <= elapsedMs ? segment : current,
  );
}

function easeInOut(progress: number): number {
  'worklet';
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

export function getCircleState(
  timeline: Timeline,
  elapsedMs: number,
): CircleState {
  'worklet';
  const {startMs, endMs, startSize, endSize} = getSegment(timeline, elapsedMs);
  const durationMs = endMs - startMs;
  const progress = Math.min(Math.max((elapsedMs - startMs) / durationMs, 0), 1);
  // A whole number of periods returns the shimmer to 0 as the segment ends.
  const periodCount =
    startSize === endSize ? Math.round(durationMs / SHIMMER_PERIOD_MS) : 0;
  return {
    size: startSize + (endSize - startSize) * easeInOut(progress),
    shimmer: easeInOut(2 * periodCount * progress),
  };
}

/** Seconds left in the segment. An odd half second lengthens the first count instead of adding one. */
export function getCount(timeline: Timeline, elapsedMs: number): number {
  const {startMs, endMs} = getSegment(timeline, elapsedMs);
  return Math.min(
    Math.ceil((endMs - elapsedMs) / 1000),
    Math.floor((endMs - startMs) / 1000),
  );
}

/** Seconds left of the chosen length, rounded up. */
export function getRemainingSec(timeline: Timeline, elapsedMs: number): number {
  const remainingMs = timeline.completionMs - Math.max(elapsedMs, LEAD_IN_MS);
  return Math.max(Math.ceil(remainingMs / 1000), 0);
}

/** The first time after `elapsedMs` at which the segment, count or remaining seconds can change. */
export function getNextChangeMs(timeline: Timeline, elapsedMs: number): number {
  const {endMs} = getSegment(timeline, elapsedMs);
  const nextCountMs =
    endMs - (Math.ceil((endMs - elapsedMs) / 1000) - 1) * 1000;
  const nextSecondMs = (Math.floor(elapsedMs / 1000) + 1) * 1000;
  return Math.min(nextCountMs, nextSecondMs);
}
