import {z} from 'zod/v3';
import {MAX_NAME_LENGTH} from './profile';

export const MIN_PASSWORD_LENGTH = 8;

// Keyboards insert a space after a full stop, and pasted text can carry zero-width characters.
const INVISIBLE_CHARACTERS = /[\s\u200b-\u200f\u202a-\u202e]/g;

const emailSchema = z
  .string()
  .transform(email =>
    email.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').toLowerCase(),
  )
  .pipe(
    z
      .string()
      .min(1, 'Enter your email address.')
      .email("That doesn't look like an email address."),
  );

export const passwordResetSchema = z.object({email: emailSchema});

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export const signUpSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter your name.')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
  email: emailSchema,
  password: z
    .string()
    .min(
      MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    ),
});

export type SignInValues = z.infer<typeof signInSchema>;
export type SignUpValues = z.infer<typeof signUpSchema>;
