import {z} from 'zod/v3';

export const JOURNEY_THEMES = [
  'presence',
  'breath',
  'body',
  'fascia',
  'nervous',
] as const;

export type JourneyTheme = (typeof JOURNEY_THEMES)[number];

export interface JourneyModule {
  id: string;
  order: number;
  theme: JourneyTheme;
  title: string;
}

/** The five modules are fixed, so a new Firebase project needs no seed data. */
export const JOURNEY_MODULES: readonly JourneyModule[] = [
  {
    id: '5a0c9e61-4f2b-4c7d-a183-0b6d2e9f7a11',
    order: 1,
    theme: 'presence',
    title: 'Presence',
  },
  {
    id: '91d47b3e-0a58-4e26-bc79-4f1a8c5d3e12',
    order: 2,
    theme: 'breath',
    title: 'Breath',
  },
  {
    id: 'e6f2038a-7d94-41b5-96c0-2b8e5a4f1d13',
    order: 3,
    theme: 'body',
    title: 'Body',
  },
  {
    id: '28b5c7f4-9e31-4a60-8d5b-7c3f0e6a2914',
    order: 4,
    theme: 'fascia',
    title: 'Fascia',
  },
  {
    id: 'b47a6d09-3c82-4f1e-a2d6-8e5b9c0f4715',
    order: 5,
    theme: 'nervous',
    title: 'Nervous system',
  },
];

export const journeyStepSchema = z.object({
  id: z.string().uuid(),
  moduleId: z.string().uuid(),
  order: z.number().int().min(1),
  sessionId: z.string().uuid(),
});

export type JourneyStep = z.infer<typeof journeyStepSchema>;
