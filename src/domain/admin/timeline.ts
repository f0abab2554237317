import {formatClock} from '../duration';
import {
  type Caption,
  captionSchema,
  type Chapter,
  sessionSchema,
  titleSchema,
} from '../session';

/** Captioning tools often leave the last caption on screen slightly past the end. */
const CAPTION_OVERRUN_SEC = 5;
/** Keeps a session under Firestore's 1 MiB limit at 3 bytes a character. */
const MAX_CAPTION_CHARACTERS = 150_000;

/** Describes the first chapter that is out of order or past `durationSec`, or an exceeded limit. */
export function findChapterError(
  chapters: readonly Chapter[],
  durationSec: number,
): string | undefined {
  for (const [index, {startSec, title, kind}] of chapters.entries()) {
    const previous = chapters[index - 1];
    const subject = `The chapter at ${formatClock(startSec)}`;
    if (!titleSchema.safeParse(title).success) {
      return `${subject} needs a title of ${titleSchema.maxLength} characters or fewer.`;
    }
    if (!previous && startSec > 0) {
      return 'The first chapter must start at 0:00.';
    }
    if (!previous && kind === 'return') {
      return "The first chapter can't be the return.";
    }
    if (previous && startSec <= previous.startSec) {
      return `${subject} (“${title}”) must start later than the one before it.`;
    }
    if (startSec >= durationSec) {
      return `${subject} (“${title}”) must start before the session ends at ${formatClock(durationSec)}.`;
    }
  }
  return sessionSchema.shape.chapters.safeParse(chapters).error?.issues[0]
    ?.message;
}

/** Describes the first caption that does not fit `durationSec`, or an exceeded limit. */
export function findCaptionError(
  captions: readonly Caption[],
  durationSec: number,
): string | undefined {
  let characterCount = 0;
  for (const {startSec, endSec, text} of captions) {
    const subject = `The caption at ${formatClock(startSec)}`;
    if (!captionSchema.shape.text.safeParse(text).success) {
      return `${subject} must have ${captionSchema.shape.text.maxLength} characters or fewer.`;
    }
    if (endSec <= startSec) {
      return `${subject} must end after it starts.`;
    }
    if (startSec > durationSec || endSec > durationSec + CAPTION_OVERRUN_SEC) {
      return `${subject} runs past the end of the session at ${formatClock(durationSec)}. Check that the captions belong to this recording.`;
    }
    characterCount += text.length;
  }
  return characterCount > MAX_CAPTION_CHARACTERS
    ? `Captions can have ${MAX_CAPTION_CHARACTERS} characters in all. These have ${characterCount}.`
    : sessionSchema.shape.captions.safeParse(captions).error?.issues[0]
        ?.message;
}
