import type {Chapter, Session} from '../../src/domain/session';
import type {TechniqueId} from '../../src/domain/techniqueIds';
import type {Illustration} from './artwork/shapes';
import type {Framing} from './drawing/scenes';
import type {Movement, Pose} from './figure/pose';

/** Length of every movement. Video cues start on multiples of it, so encoded clips can be reused. */
export const BEAT_SEC = 4;

export interface Cue {
  /** Zero or more sentences. Each becomes one caption. */
  text: string;
  /** A pause is scaled to fit the chapter; a duration is exact and includes the speech. */
  timing: {pauseSec: number} | {durationSec: number};
  /** Starts with the first sentence. */
  movement?: Movement;
}

export interface ChapterScript extends Omit<Chapter, 'startSec'> {
  durationSec: number;
  cues: Cue[];
}

interface BaseScript extends Pick<
  Session,
  'id' | 'title' | 'category' | 'focusTags' | 'props' | 'caution'
> {
  slug: string;
  description: string;
  publishedAt: string;
}

export interface AudioScript extends BaseScript {
  mediaType: 'audio';
  illustration: Illustration;
  chapters: ChapterScript[];
}

export interface VideoScript extends BaseScript {
  mediaType: 'video';
  poster: Framing & {pose: Pose};
  initialPose: Pose;
  chapters: ChapterScript[];
}

export interface AnimatedScript extends BaseScript {
  mediaType: 'animated';
  illustration: Illustration;
  techniqueId: TechniqueId;
  durationSec: number;
}

export type RecordingScript = AudioScript | VideoScript;
export type Script = RecordingScript | AnimatedScript;

function toMovement(target: Pose | Movement): Movement {
  return 'to' in target ? target : {to: target};
}

/** Speaks `text`, then pauses for about `pauseSec`. */
export function sayText(text: string, pauseSec: number): Cue {
  return {text, timing: {pauseSec}};
}

/** Speaks `text`, pausing for about `pauseSec` after every sentence. */
export function sayList(text: string, pauseSec: number): Cue[] {
  return splitSentences(text).map(sentence => sayText(sentence, pauseSec));
}

/** Speaks `text` and starts the next cue exactly `durationSec` after this one. */
export function paceBreath(text: string, durationSec: number): Cue {
  return {text, timing: {durationSec}};
}

/** Moves to `target` while speaking `text`, then holds it for about `pauseSec`. */
export function holdPose(
  target: Pose | Movement,
  text: string,
  pauseSec: number,
): Cue {
  return {...sayText(text, pauseSec), movement: toMovement(target)};
}

/** Moves to `target` while speaking `text`, and starts the next cue on the next beat. */
export function passPose(target: Pose | Movement, text = ''): Cue {
  return {text, timing: {durationSec: BEAT_SEC}, movement: toMovement(target)};
}

/** Cycles through `targets` `count` times without speech. */
export function repeatPoses(
  count: number,
  ...targets: (Pose | Movement)[]
): Cue[] {
  return Array.from({length: count}, () =>
    targets.map(target => passPose(target)),
  ).flat();
}

export function splitSentences(text: string): string[] {
  return text.split(/(?<=[.?])\s+/).filter(Boolean);
}

export function listCues(script: RecordingScript): Cue[] {
  return script.chapters.flatMap(chapter => chapter.cues);
}
