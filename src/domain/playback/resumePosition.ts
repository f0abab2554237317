import {z} from 'zod/v3';
import {getLocalDate} from '../localDate';
import type {ListedSession} from '../session';
import type {PlaybackState} from './state';

const FORMAT_VERSION = 1;
const REWIND_SEC = 10;
const HOUR_MS = 60 * 60_000;

export const resumePositionSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  uid: z.string(),
  sessionId: z.string(),
  mediaVersion: z.number(),
  positionSec: z.number().min(0),
  secondsPlayed: z.number().min(0),
  startedAtMs: z.number(),
  lastPlayedAtMs: z.number(),
  completedAtMs: z.number().nullable(),
});

export type ResumePosition = z.infer<typeof resumePositionSchema>;

/** Null if there is nothing to resume. */
export function createResumePosition(
  state: PlaybackState,
  uid: string,
): ResumePosition | null {
  const {session, startedAtMs, secondsPlayed} = state;
  if (state.phase === 'ended' || startedAtMs === null || secondsPlayed === 0) {
    return null;
  }
  return {
    formatVersion: FORMAT_VERSION,
    uid,
    sessionId: session.id,
    mediaVersion: session.mediaVersion,
    positionSec: state.positionSec,
    secondsPlayed,
    startedAtMs,
    lastPlayedAtMs: state.lastPlayedAtMs,
    completedAtMs: state.completedAtMs,
  };
}

/** A play-through counts once, so continuing such a one could not count for today. */
export function wasCreditedEarlier(
  completedAtMs: number | null,
  nowMs: number,
): boolean {
  return (
    completedAtMs !== null &&
    getLocalDate(completedAtMs) !== getLocalDate(nowMs)
  );
}

export function isResumable(
  {mediaVersion, lastPlayedAtMs, completedAtMs}: ResumePosition,
  session: ListedSession,
  nowMs: number,
): boolean {
  const lifetimeMs = session.category === 'nidra' ? HOUR_MS : 24 * HOUR_MS;
  return (
    mediaVersion === session.mediaVersion &&
    nowMs - lastPlayedAtMs < lifetimeMs &&
    !wasCreditedEarlier(completedAtMs, nowMs)
  );
}

export function getRewoundPosition({positionSec}: ResumePosition): number {
  return Math.max(0, positionSec - REWIND_SEC);
}
