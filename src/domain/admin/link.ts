import {z} from 'zod/v3';
import {httpsUrlSchema} from '../liveClass';

/** URL parsers accept spaces, which usually mean that more than the link was pasted. */
export function isHttpsUrl(text: string): boolean {
  return httpsUrlSchema.regex(/^\S+$/).safeParse(text).success;
}

/** An https URL, or one of `allowedValues`. */
export function createLinkSchema(...allowedValues: (string | undefined)[]) {
  return z
    .string()
    .trim()
    .refine(
      link => allowedValues.includes(link) || isHttpsUrl(link),
      'Enter a full link that starts with https:// and has no spaces.',
    );
}
