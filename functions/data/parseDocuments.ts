import type {DocumentSnapshot} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type {z} from 'zod/v3';

/** Skips missing and invalid documents, so that one bad edit in the console does not fail a whole list. */
export function parseDocuments<Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, unknown>,
  documents: readonly DocumentSnapshot[],
): Output[] {
  return documents
    .filter(document => document.exists)
    .flatMap(document => {
      const result = schema.safeParse(document.data());
      if (!result.success) {
        logger.warn(`Skipped the invalid document ${document.ref.path}`, {
          fields: result.error.issues.map(issue => issue.path.join('.')),
        });
        return [];
      }
      return [result.data];
    });
}
