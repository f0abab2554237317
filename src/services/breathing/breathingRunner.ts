import type {Rhythm} from '../../domain/breathing/options';
import {
  advanceRun,
  getDueCue,
  getNextUpdateMs,
  isRunComplete,
  pauseRun,
  resumeRun,
  startRun,
  type BreathCue,
  type BreathingRun,
} from '../../domain/breathing/run';
import type {Timeline} from '../../domain/breathing/timeline';

/** `delayMs` is the time since the chosen length finished. */
type CompletionHandler = (delayMs: number) => void;

export interface BreathingRunner {
  /** Null before `start` and after `reset`. */
  getRun(): BreathingRun | null;
  subscribe(listener: () => void): () => void;
  subscribeToCues(listener: (cue: BreathCue) => void): () => void;
  start(timeline: Timeline, onComplete: CompletionHandler): void;
  /** Reads the clock without waiting for the timer. */
  advance(): void;
  pause(): void;
  resume(rhythm: Rhythm): void;
  reset(): void;
}

/** Drives a run from the monotonic clock. The timer only triggers a reading, so its delays never accumulate. */
export function createBreathingRunner(): BreathingRunner {
  const runListeners = new Set<() => void>();
  const cueListeners = new Set<(cue: BreathCue) => void>();
  let run: BreathingRun | null = null;
  let completionHandler: CompletionHandler | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setRun(nextRun: BreathingRun | null) {
    run = nextRun;
    clearTimeout(timer);
    if (run?.status === 'running') {
      const delayMs = getNextUpdateMs(run) - performance.now();
      timer = setTimeout(advance, Math.max(Math.ceil(delayMs), 1));
    }
    runListeners.forEach(listener => listener());
  }

  function applyTransition(
    transition: (current: BreathingRun, nowMs: number) => BreathingRun,
  ) {
    if (!run) {
      return;
    }
    const previous = run;
    const current = transition(previous, performance.now());
    setRun(current);
    if (isRunComplete(current) && !isRunComplete(previous)) {
      completionHandler?.(current.elapsedMs - current.timeline.completionMs);
    }
    const cue = getDueCue(previous, current);
    if (cue) {
      cueListeners.forEach(listener => listener(cue));
    }
  }

  function advance() {
    applyTransition(advanceRun);
  }

  return {
    getRun: () => run,
    subscribe(listener) {
      runListeners.add(listener);
      return () => runListeners.delete(listener);
    },
    subscribeToCues(listener) {
      cueListeners.add(listener);
      return () => cueListeners.delete(listener);
    },
    start(timeline, onComplete) {
      completionHandler = onComplete;
      setRun(startRun(timeline, performance.now()));
    },
    advance,
    pause: () => applyTransition(pauseRun),
    resume: rhythm =>
      applyTransition((current, nowMs) => resumeRun(current, rhythm, nowMs)),
    reset() {
      // Reports a completion whose timer has not fired yet.
      applyTransition(pauseRun);
      setRun(null);
    },
  };
}
