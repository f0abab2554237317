import type {Rhythm} from './options';
import {getPhases, TECHNIQUES, type PhaseKind} from './techniques';

export const LEAD_IN_MS = 3000;

const REST = {kind: 'rest', seconds: 30, endSize: 0} as const;

export type SegmentKind = PhaseKind | 'leadIn' | 'rest';

export interface Segment {
  kind: SegmentKind;
  startMs: number;
  endMs: number;
  startSize: number;
  endSize: number;
  /** The index of this breath in the break. A lead-in or rest has that of the next breath. */
  breathIndex: number;
}

/** All times are measured from the start of the lead-in. */
export interface Timeline {
  /** Contiguous and sorted. The first is the lead-in. */
  segments: readonly [Segment, ...Segment[]];
  /** When the chosen length finishes. */
  completionMs: number;
  /** When guidance ends, which is later than `completionMs` if a breath is in progress. */
  endMs: number;
}

/** `start` continues an interrupted break: the lead-in shrinks the circle from `start.size`. */
export function createTimeline(
  rhythm: Rhythm,
  lengthSec: number,
  start = {size: 0, breathIndex: 0},
): Timeline {
  const {breathsPerRound} = TECHNIQUES[rhythm.techniqueId];
  const completionMs = LEAD_IN_MS + lengthSec * 1000;
  let {breathIndex} = start;
  let lastSegment: Segment = {
    kind: 'leadIn',
    startMs: 0,
    endMs: LEAD_IN_MS,
    startSize: start.size,
    endSize: 0,
    breathIndex,
  };
  const segments: [Segment, ...Segment[]] = [lastSegment];

  function appendSegment(kind: SegmentKind, seconds: number, endSize: number) {
    const {endMs: startMs, endSize: startSize} = lastSegment;
    // With empty lungs there is no out-breath to wait for.
    const limitMs = startSize === 0 && endSize === 0 ? completionMs : Infinity;
    const endMs = Math.min(startMs + seconds * 1000, limitMs);
    if (endMs > startMs) {
      lastSegment = {kind, startMs, endMs, startSize, endSize, breathIndex};
      segments.push(lastSegment);
    }
  }

  while (lastSegment.endMs < completionMs) {
    for (const {kind, seconds, endSize} of getPhases(rhythm)) {
      appendSegment(kind, seconds, endSize);
    }
    breathIndex += 1;
    if (breathsPerRound && breathIndex % breathsPerRound === 0) {
      appendSegment(REST.kind, REST.seconds, REST.endSize);
    }
  }
  return {segments, completionMs, endMs: lastSegment.endMs};
}
