const LINE_BREAK = /\r\n|[\n\r\v\u2028\u2029]/;
const INVISIBLE_CHARACTERS = /[\p{Cc}\u200b\u200e\u200f\u2060]/gu;

/** The lines of `text`, trimmed, with single spaces and no control or zero-width characters. */
export function splitCleanLines(text: string): string[] {
  return text
    .normalize()
    .split(LINE_BREAK)
    .map(line =>
      line.replace(/\s+/g, ' ').replace(INVISIBLE_CHARACTERS, '').trim(),
    );
}
