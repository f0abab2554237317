import {z} from 'zod/v3';
import {answersSchema} from './answers';

export const MAX_NAME_LENGTH = 80;

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en-US', {timeZone});
    return true;
  } catch {
    return false;
  }
}

/** Body of `PUT /profile`, which completes onboarding. */
export const profileInputSchema = z
  .object({
    name: z.string().trim().max(MAX_NAME_LENGTH),
    timezone: z
      .string()
      .max(64)
      .refine(isTimeZone, 'Must be an IANA time zone'),
    notificationsOn: z.boolean(),
    answers: answersSchema.strict(),
  })
  .strict();

/** Body of `PATCH /profile`. */
export const profileUpdateSchema = profileInputSchema
  .omit({name: true})
  .partial();

/** The User record joined with its OnboardingAnswers, as the API returns it. */
export const profileSchema = z.object({
  id: z.string().uuid(),
  authId: z.string(),
  name: z.string(),
  email: z.string(),
  createdAt: z.string().datetime(),
  onboardingDone: z.boolean(),
  timezone: z.string(),
  notificationsOn: z.boolean(),
  answers: answersSchema,
});

export type ProfileInput = z.infer<typeof profileInputSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type Profile = z.infer<typeof profileSchema>;
