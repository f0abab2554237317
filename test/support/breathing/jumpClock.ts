/** Moves Jest's fake clocks forward without running a timer or a frame, as a stalled thread would. */
export function jumpClock(durationMs: number) {
  // The next `jest.useFakeTimers()` replaces this fake `performance` object.
  const readClock = performance.now.bind(performance);
  performance.now = () => readClock() + durationMs;
  jest.setSystemTime(Date.now() + durationMs);
}
