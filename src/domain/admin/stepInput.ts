import {z} from 'zod/v3';
import {JOURNEY_MODULES, type JourneyStep, journeyStepSchema} from '../journey';

/** The step form, and the body of `PUT /journey-steps/:id`. */
export const stepInputSchema = z
  .object({
    moduleId: z
      .string()
      .refine(
        moduleId => JOURNEY_MODULES.some(({id}) => id === moduleId),
        'Choose a module.',
      ),
    sessionId: z.string().uuid('Choose a session.'),
    /** The position in the module. Without it a step keeps its position, or is appended. */
    order: journeyStepSchema.shape.order.safe().optional(),
  })
  .strict();

export type StepInput = z.infer<typeof stepInputSchema>;

export function selectModuleSteps(
  steps: readonly JourneyStep[],
  moduleId: string,
): JourneyStep[] {
  return steps.filter(step => step.moduleId === moduleId);
}

/** Numbers each module's steps from 1, in their array order. */
function renumberSteps(steps: readonly JourneyStep[]): JourneyStep[] {
  return JOURNEY_MODULES.flatMap(({id}) =>
    selectModuleSteps(steps, id).map((step, index) => ({
      ...step,
      order: index + 1,
    })),
  );
}

/** `steps` must be sorted by `order`. */
export function removeStep(
  steps: readonly JourneyStep[],
  stepId: string,
): JourneyStep[] {
  return renumberSteps(steps.filter(({id}) => id !== stepId));
}

/** Inserts, moves or updates one step. `steps` must be sorted by `order`. */
export function upsertStep(
  steps: readonly JourneyStep[],
  stepId: string,
  {moduleId, sessionId, order}: StepInput,
): JourneyStep[] {
  const stored = selectModuleSteps(steps, moduleId).find(
    ({id}) => id === stepId,
  );
  const otherSteps = removeStep(steps, stepId);
  const moduleSteps = selectModuleSteps(otherSteps, moduleId);
  const position = order ?? stored?.order ?? moduleSteps.length + 1;
  const step = {id: stepId, moduleId, sessionId, order: position};
  moduleSteps.splice(position - 1, 0, step);
  return renumberSteps([
    ...otherSteps.filter(other => other.moduleId !== moduleId),
    ...moduleSteps,
  ]);
}

/** "step 2 of Breath" */
export function describeStep({moduleId, order}: JourneyStep): string {
  const module = JOURNEY_MODULES.find(({id}) => id === moduleId);
  return `step ${order} of ${module?.title}`;
}
