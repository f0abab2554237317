import {formatClock} from '../duration';
import type {Chapter} from '../session';
import {parseClock} from './clock';
import type {ParseResult} from './parseResult';
import {splitCleanLines} from './textLines';

const LIST_MARKER = /^(?:[-–—*•] ?|\d+[.)] )/;
/** A time, optionally in brackets, then a space or a separator, then the title. */
const CHAPTER_LINE =
  /^[[(]?(\d[\d:：.]*\d)[\])]?(?: ?[-–—|] ?| ?[:.,;](?!\d) ?| |$)(.*)$/;
/** The second half of a range such as "2:30 - 5:00". */
const END_TIME = /^\d+(?::\d\d)+\b/;

function parseChapterLine(line: string): ParseResult<Chapter> {
  const [, clock = '', title = ''] =
    CHAPTER_LINE.exec(line.replace(LIST_MARKER, '')) ?? [];
  const startSec = parseClock(clock);
  if (Number.isNaN(startSec)) {
    return {error: 'must start with a time such as 2:30 or 1:02:03'};
  }
  if (title === '') {
    return {error: 'needs a title after the time'};
  }
  if (END_TIME.test(title)) {
    return {error: 'has two times. Keep only the start'};
  }
  return {value: {startSec, title}};
}

/** Parses `mm:ss Title` lines. The session's input schema checks their order and limits. */
export function parseChapterText(text: string): ParseResult<Chapter[]> {
  const chapters: Chapter[] = [];
  for (const [index, line] of splitCleanLines(text).entries()) {
    if (line === '') {
      continue;
    }
    const {value, error} = parseChapterLine(line);
    if (!value) {
      return {error: `Line ${index + 1} (“${line.slice(0, 40)}”) ${error}.`};
    }
    chapters.push(value);
  }
  return {value: chapters};
}

export function formatChapterText(chapters: readonly Chapter[]): string {
  return chapters
    .map(({startSec, title}) => `${formatClock(startSec)} ${title}`)
    .join('\n');
}

/** Keeps each chapter's `kind` and `loads` through an edit of its time or its title. */
export function copyChapterDetails(
  parsed: readonly Chapter[],
  previous: readonly Chapter[],
): Chapter[] {
  const parsedTitles = new Set(parsed.map(({title}) => title));
  const renamed = previous.filter(({title}) => !parsedTitles.has(title));

  return parsed.map(chapter => {
    const hasSameStart = ({startSec}: Chapter) =>
      formatClock(startSec) === formatClock(chapter.startSec);
    const sameTitled = previous.filter(({title}) => title === chapter.title);
    const original =
      sameTitled.find(hasSameStart) ??
      sameTitled[0] ??
      renamed.find(hasSameStart);
    return {...original, ...chapter};
  });
}
