import {z} from 'zod/v3';

export const REASONS = [
  'pain',
  'anxiety',
  'stress',
  'sleep',
  'mobility',
] as const;
export const PAIN_AREAS = [
  'neck',
  'shoulders',
  'back',
  'hips',
  'knees',
] as const;
export const PAIN_ANSWERS = [...PAIN_AREAS, 'none'] as const;
export const AVAILABLE_MINUTES = [5, 15, 30] as const;
export const LEVELS = ['beginner', 'some', 'regular'] as const;

export type PainArea = (typeof PAIN_AREAS)[number];
export type PainAnswer = (typeof PAIN_ANSWERS)[number];
export type AvailableMinutes = (typeof AVAILABLE_MINUTES)[number];
export type Level = (typeof LEVELS)[number];

function hasUniqueValues(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

export const answersSchema = z.object({
  reasons: z
    .array(z.enum(REASONS))
    .min(1)
    .refine(hasUniqueValues, 'Must not contain duplicates'),
  painAreas: z
    .array(z.enum(PAIN_ANSWERS))
    .min(1)
    .refine(hasUniqueValues, 'Must not contain duplicates')
    .refine(
      areas => areas.length === 1 || !areas.includes('none'),
      '"none" must not be combined with another value',
    ),
  minutesAvailable: z.union([z.literal(5), z.literal(15), z.literal(30)]),
  level: z.enum(LEVELS),
});

export type Answers = z.infer<typeof answersSchema>;

/** In the order of the onboarding steps. */
export const ANSWER_FIELDS = [
  'reasons',
  'painAreas',
  'minutesAvailable',
  'level',
] as const;

export type AnswerField = (typeof ANSWER_FIELDS)[number];
export type AnswersDraft = Partial<Answers> &
  Pick<Answers, 'reasons' | 'painAreas'>;

export const EMPTY_ANSWERS_DRAFT: AnswersDraft = {reasons: [], painAreas: []};

export function isAnswered(draft: AnswersDraft, field: AnswerField): boolean {
  return answersSchema.shape[field].safeParse(draft[field]).success;
}

export function toggleValue<Value>(
  selected: readonly Value[],
  value: Value,
): Value[] {
  return selected.includes(value)
    ? selected.filter(other => other !== value)
    : [...selected, value];
}

/** Like `toggleValue`, except that "none" and the body areas are mutually exclusive. */
export function togglePainAnswer(
  selected: readonly PainAnswer[],
  value: PainAnswer,
): PainAnswer[] {
  const toggled = toggleValue(selected, value);
  return value === 'none'
    ? toggled.filter(answer => answer === 'none')
    : toggled.filter(answer => answer !== 'none');
}

export function getPainAreas(answers: Answers): PainArea[] {
  return answers.painAreas.filter(answer => answer !== 'none');
}
