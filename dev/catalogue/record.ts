import {sessionSchema} from '../../src/domain/session';
import type {Caption, Session} from '../../src/domain/session';
import type {AnimatedScript, RecordingScript, Script} from './script';
import type {Timeline} from './timeline';

const SAMPLE_NOTICE = 'This is a sample with a synthetic voice.';
/** Extra reading time after a sentence ends. */
const CAPTION_EXTENSION_SEC = 2;

export function getMediaFileName({slug, mediaType}: RecordingScript): string {
  return `${slug}.${mediaType === 'video' ? 'mp4' : 'm4a'}`;
}

function getCommonFields(script: Script) {
  const {
    id,
    title,
    category,
    mediaType,
    focusTags,
    publishedAt,
    props,
    caution,
  } = script;
  return {
    id,
    title,
    category,
    mediaType,
    focusTags,
    publishedAt,
    props,
    caution,
    published: true,
    mediaVersion: 1,
  };
}

function extendCaptions({
  captions,
  chapters,
  durationSec,
}: Timeline): Caption[] {
  return captions.map((caption, index) => {
    const nextChapter = chapters.find(
      chapter => chapter.startSec > caption.startSec,
    );
    const endSec = Math.min(
      caption.endSec + CAPTION_EXTENSION_SEC,
      captions[index + 1]?.startSec ?? durationSec,
      nextChapter?.startSec ?? durationSec,
    );
    return {...caption, endSec: Number(endSec.toFixed(2))};
  });
}

export function createAnimatedRecord(script: AnimatedScript): Session {
  const {description, durationSec, techniqueId} = script;
  return sessionSchema.parse({
    ...getCommonFields(script),
    description,
    durationSec,
    techniqueId,
    mediaUrl: '',
  });
}

export function createRecordingRecord(
  script: RecordingScript,
  timeline: Timeline,
  mediaBytes: number,
): Session {
  return sessionSchema.parse({
    ...getCommonFields(script),
    description: `${script.description} ${SAMPLE_NOTICE}`,
    durationSec: timeline.durationSec,
    mediaUrl: getMediaFileName(script),
    mediaBytes,
    chapters: timeline.chapters,
    captions: extendCaptions(timeline),
  });
}
