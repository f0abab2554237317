import {JOURNEY_MODULES, type JourneyModule, type JourneyStep} from './journey';
import type {ListedSession} from './session';

/** What must be completed before a locked step opens. */
export type StepLock = {kind: 'step' | 'module'; title: string};

export interface StepProgress {
  id: string;
  session: ListedSession;
  isComplete: boolean;
  lock: StepLock | null;
}

export interface ModuleProgress {
  module: JourneyModule;
  steps: StepProgress[];
  completedCount: number;
}

export function getJourneyProgress(
  steps: readonly JourneyStep[],
  sessionsById: ReadonlyMap<string, ListedSession>,
  completedSessionIds: ReadonlySet<string>,
): ModuleProgress[] {
  const progress: ModuleProgress[] = [];
  let firstStepLock: StepLock | null = null;

  for (const module of JOURNEY_MODULES) {
    const orderedSteps = steps
      .filter(step => step.moduleId === module.id)
      .sort((first, second) => first.order - second.order);
    const moduleSteps: StepProgress[] = [];
    let lock: StepLock | null = firstStepLock;

    for (const step of orderedSteps) {
      const session = sessionsById.get(step.sessionId);
      if (session) {
        const isComplete = completedSessionIds.has(session.id);
        moduleSteps.push({
          id: step.id,
          session,
          isComplete,
          lock: isComplete ? null : lock,
        });
        lock = isComplete ? null : {kind: 'step', title: session.title};
      }
    }

    const completedCount = moduleSteps.filter(step => step.isComplete).length;
    progress.push({module, steps: moduleSteps, completedCount});
    // A module with no steps passes on the lock of the module before it.
    if (moduleSteps.length > 0) {
      firstStepLock =
        completedCount === moduleSteps.length
          ? null
          : {kind: 'module', title: module.title};
    }
  }
  return progress;
}
