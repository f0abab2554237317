import type {Caption, Chapter} from '../../src/domain/session';
import type {Movement} from './figure/pose';
import {BEAT_SEC, splitSentences} from './script';
import type {ChapterScript, Cue, RecordingScript} from './script';

export interface Timeline {
  durationSec: number;
  chapters: Chapter[];
  captions: Caption[];
  movements: (Movement & {startSec: number})[];
}

type GetSpeechSec = (sentence: string) => number;

interface Slot {
  cue: Cue;
  speechSec: number;
  durationSec: number;
}

const AUDIO_STEP_SEC = 0.25;
const SENTENCE_GAP_SEC = 1;
const MIN_CUE_GAP_SEC = 0.3;
/** A chapter that scales its pauses beyond these limits needs fewer or more words. */
const MIN_PAUSE_SCALE = 0.7;
const MAX_PAUSE_SCALE = 1.5;

/** The Player skips a chapter on a progress event, which can be late. This keeps its first word unheard. */
const AUDIO_LEAD_IN: Cue = {text: '', timing: {durationSec: 1}};

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function getScriptedPauseSec({cue}: Slot): number {
  return 'pauseSec' in cue.timing ? cue.timing.pauseSec : 0;
}

function getPauseScale(slots: Slot[], extraSec = 0): number {
  const pauseSec = sumValues(
    slots.map(slot => slot.durationSec - slot.speechSec),
  );
  return (pauseSec + extraSec) / sumValues(slots.map(getScriptedPauseSec));
}

function createShortestSlot(
  cue: Cue,
  stepSec: number,
  getSpeechSec: GetSpeechSec,
): Slot {
  const sentences = splitSentences(cue.text);
  const gapCount = Math.max(0, sentences.length - 1);
  const speechSec =
    sumValues(sentences.map(getSpeechSec)) + gapCount * SENTENCE_GAP_SEC;
  const minimumSec = speechSec + MIN_CUE_GAP_SEC;
  if ('pauseSec' in cue.timing) {
    return {
      cue,
      speechSec,
      durationSec: Math.ceil(minimumSec / stepSec) * stepSec,
    };
  }
  if (minimumSec > cue.timing.durationSec) {
    throw new Error(
      `Cue "${cue.text}" needs ${minimumSec.toFixed(1)} s, but its durationSec is ${cue.timing.durationSec}`,
    );
  }
  return {cue, speechSec, durationSec: cue.timing.durationSec};
}

/** Distributes the chapter's spare time over its pauses in proportion, `stepSec` at a time. */
function allocateSlots(
  chapter: ChapterScript,
  stepSec: number,
  getSpeechSec: GetSpeechSec,
): Slot[] {
  const errorPrefix = `Chapter "${chapter.title}" has durationSec ${chapter.durationSec}`;
  if (chapter.durationSec % stepSec !== 0) {
    throw new Error(`${errorPrefix}, which is not a multiple of ${stepSec}`);
  }
  const slots = chapter.cues.map(cue =>
    createShortestSlot(cue, stepSec, getSpeechSec),
  );
  const minimumSec = sumValues(slots.map(slot => slot.durationSec));
  if (minimumSec > chapter.durationSec) {
    throw new Error(`${errorPrefix}, but its cues need ${minimumSec} s`);
  }

  const flexibleSlots = slots.filter(slot => getScriptedPauseSec(slot) > 0);
  const pauseScale = getPauseScale(
    flexibleSlots,
    chapter.durationSec - minimumSec,
  );
  if (pauseScale < MIN_PAUSE_SCALE || pauseScale > MAX_PAUSE_SCALE) {
    throw new Error(
      `${errorPrefix}, which scales its pauses by ${pauseScale.toFixed(2)}; expected ${MIN_PAUSE_SCALE} to ${MAX_PAUSE_SCALE}`,
    );
  }
  for (
    let totalSec = minimumSec;
    totalSec < chapter.durationSec;
    totalSec += stepSec
  ) {
    const shortestSlot = flexibleSlots.reduce((shortest, slot) =>
      getPauseScale([slot], stepSec / 2) <
      getPauseScale([shortest], stepSec / 2)
        ? slot
        : shortest,
    );
    shortestSlot.durationSec += stepSec;
  }
  return slots;
}

function createCaptions(
  text: string,
  cueStartSec: number,
  getSpeechSec: GetSpeechSec,
): Caption[] {
  const captions: Caption[] = [];
  let startSec = cueStartSec;
  for (const sentence of splitSentences(text)) {
    const endSec = startSec + getSpeechSec(sentence);
    captions.push({
      startSec: Number(startSec.toFixed(2)),
      endSec: Number(endSec.toFixed(2)),
      text: sentence,
    });
    startSec = endSec + SENTENCE_GAP_SEC;
  }
  return captions;
}

/** Schedules every chapter, sentence and movement. Captions span exactly the speech. */
export function createTimeline(
  script: Pick<RecordingScript, 'mediaType' | 'chapters'>,
  getSpeechSec: GetSpeechSec,
): Timeline {
  const stepSec = script.mediaType === 'video' ? BEAT_SEC : AUDIO_STEP_SEC;
  const leadIn = script.mediaType === 'video' ? [] : [AUDIO_LEAD_IN];
  const chapters: Chapter[] = [];
  const captions: Caption[] = [];
  const movements: Timeline['movements'] = [];
  let startSec = 0;
  for (const chapter of script.chapters) {
    const {title, kind, loads} = chapter;
    chapters.push({startSec, title, kind, loads});
    const cues = [...leadIn, ...chapter.cues];
    const slots = allocateSlots({...chapter, cues}, stepSec, getSpeechSec);
    for (const {cue, durationSec} of slots) {
      captions.push(...createCaptions(cue.text, startSec, getSpeechSec));
      if (cue.movement) {
        movements.push({...cue.movement, startSec});
      }
      startSec += durationSec;
    }
  }
  return {durationSec: startSec, chapters, captions, movements};
}
