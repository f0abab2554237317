import {decode as decodeEntities} from 'html-entities';
import {type Cue, WebVTTParser} from 'webvtt-parser';
import type {Caption} from '../session';
import type {ParseResult} from './parseResult';
import {splitCleanLines} from './textLines';

const HEADER_LINES = ['WEBVTT', ''];
const REPLACEMENT_CHARACTER = '\ufffd';
const TIMING_LINE = /^([\d:.,]+)\s*-->\s*([\d:.,]+)(?:\s.*)?$/;
/** WebVTT and SRT tags, inline timestamps, and position codes such as `{\an8}`. */
const FORMATTING =
  /<\/?(?:[bciuv]|font|lang|ruby|rt)(?:[ .][^<>]*)?>|<[\d:.]+>|\{\\[^{}]*\}/gi;
/** The parser is also a validator. These findings lose no cue. */
const HARMLESS_FINDING =
  /^(No blank line after the signature|Start timestamp is not greater|Style blocks)/;

/** SRT differs from WebVTT in its decimal comma. Positions and regions are dropped: the app places captions. */
function normalizeLine(line: string): string {
  if (TIMING_LINE.test(line)) {
    return line.replace(TIMING_LINE, '$1 --> $2').replace(/,/g, '.');
  }
  return line === 'REGION' ? 'NOTE' : line;
}

function roundToMilliseconds(seconds: number): number {
  return Math.round(seconds * 1000) / 1000;
}

function convertCue({startTime, endTime, text}: Cue): Caption {
  return {
    startSec: roundToMilliseconds(startTime),
    endSec: roundToMilliseconds(endTime),
    text: decodeEntities(text.replace(FORMATTING, ''), {scope: 'strict'})
      .replace(/\s+/g, ' ')
      .trim(),
  };
}

/** Parses WebVTT or SRT into plain-text captions, sorted by start. */
export function parseCaptionText(text: string): ParseResult<Caption[]> {
  const lines = splitCleanLines(text).map(normalizeLine);
  const undecodedIndex = lines.findIndex(line =>
    line.includes(REPLACEMENT_CHARACTER),
  );
  if (undecodedIndex >= 0) {
    return {
      error: `Line ${undecodedIndex + 1} has characters that can't be read. Save the file as UTF-8 and choose it again.`,
    };
  }

  const firstIndex = Math.max(0, lines.findIndex(Boolean));
  const header = lines[firstIndex]?.startsWith('WEBVTT') ? [] : HEADER_LINES;
  const {cues, errors} = new WebVTTParser().parse(
    [...header, ...lines.slice(firstIndex)].join('\n'),
    'metadata',
  );
  const finding = errors.find(({message}) => !HARMLESS_FINDING.test(message));
  if (finding && text.includes('-->')) {
    const lineNumber = finding.line - header.length + firstIndex;
    return {
      error: `Line ${lineNumber} can't be read. A caption is a start and a later end, such as 00:01:02,000 --> 00:01:05,000, then its words, then a blank line.`,
    };
  }

  const captions = cues.map(convertCue).filter(caption => caption.text !== '');
  return captions.length > 0
    ? {value: captions}
    : {error: 'This file has no captions. Choose a WebVTT or SRT file.'};
}
