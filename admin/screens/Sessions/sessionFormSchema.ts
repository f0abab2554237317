import {z} from 'zod/v3';
import {parseChapterText} from '../../../src/domain/admin/chapterText';
import {
  clearUnusedFields,
  createSessionInputSchema,
  type SessionInput,
} from '../../../src/domain/admin/sessionInput';
import type {Session} from '../../../src/domain/session';

/** `chapters` follows `chapterText` whenever that text can be parsed. */
export type SessionFormValues = SessionInput & {chapterText: string};

export function createSessionFormSchema(stored: Session | undefined) {
  return z
    .custom<SessionFormValues>()
    .transform(({chapterText, ...input}, context) => {
      const {error} = parseChapterText(chapterText);
      if (error && input.mediaType !== 'animated') {
        context.addIssue({code: 'custom', path: ['chapters'], message: error});
      }
      return clearUnusedFields(input);
    })
    .pipe(createSessionInputSchema(stored));
}
