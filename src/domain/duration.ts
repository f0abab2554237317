/** Whole minutes as lists show them; never 0. */
export function roundToMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / 60));
}

export function formatMinutes(seconds: number): string {
  return `${roundToMinutes(seconds)} min`;
}

/** `m:ss`, or `h:mm:ss` from one hour. Fractions of a second are truncated. */
export function formatClock(seconds: number): string {
  const totalSeconds = Math.max(0, Math.floor(seconds));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const paddedSeconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${paddedSeconds}`
    : `${minutes}:${paddedSeconds}`;
}
