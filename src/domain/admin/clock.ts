const CLOCK_PATTERN =
  /^(?:(\d{1,2}):([0-5]?\d)|(\d{1,3})):([0-5]\d(?:\.\d{1,3})?)$/;

/** The seconds in `m:ss` or `h:mm:ss`, with an optional fraction; NaN for any other text. */
export function parseClock(text: string): number {
  const match = CLOCK_PATTERN.exec(text.normalize('NFKC').trim());
  if (!match) {
    return NaN;
  }
  const [, hours = 0, minutesAfterHours, minutes, seconds] = match;
  return (
    Number(hours) * 3600 +
    Number(minutesAfterHours ?? minutes) * 60 +
    Number(seconds)
  );
}
