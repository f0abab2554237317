import {z} from 'zod/v3';
import {mediaFileSchema} from '../mediaFile';
import {chapterSchema, type Session, sessionSchema} from '../session';
import {createLinkSchema} from './link';
import {findCaptionError, findChapterError} from './timeline';

export const MISSING_CONTENT_MESSAGES = {
  mediaUrl: 'A published session needs a recording.',
  techniqueId: 'A published guided circle needs a technique.',
};

// Their limits are checked for the list as a whole, where a message can name the item.
const chapterInputSchema = chapterSchema.extend({
  startSec: z.number().min(0),
  title: z.string().trim(),
});
const captionInputSchema = z.object({
  startSec: z.number().min(0),
  endSec: z.number(),
  text: z.string(),
});

/** The field that must be filled in before the session can be published, if any. */
export function findMissingContent(session: {
  mediaType: Session['mediaType'];
  mediaUrl: string;
  techniqueId?: string | null;
  upload?: object | null;
}): keyof typeof MISSING_CONTENT_MESSAGES | undefined {
  if (session.mediaType === 'animated') {
    return session.techniqueId ? undefined : 'techniqueId';
  }
  return session.mediaUrl || session.upload ? undefined : 'mediaUrl';
}

/** The session form, and the body of `PUT /sessions/:id`. `stored` is undefined for a new session. */
export function createSessionInputSchema(stored: Session | undefined) {
  const {shape} = sessionSchema;
  return z
    .object({
      title: shape.title,
      category: shape.category,
      focusTags: shape.focusTags,
      description: shape.description.unwrap().trim(),
      props: shape.props.unwrap().trim(),
      caution: shape.caution.unwrap().trim(),
      posterUrl: createLinkSchema('', stored?.posterUrl),
      mediaType: shape.mediaType,
      techniqueId: shape.techniqueId.unwrap().nullable(),
      // The stored value may be a MediaStore reference.
      mediaUrl: createLinkSchema('', stored?.mediaUrl),
      /** A file whose pieces have all been uploaded. It replaces `mediaUrl`. */
      upload: mediaFileSchema.strict().nullable(),
      durationSec: shape.durationSec,
      chapters: z.array(chapterInputSchema),
      captions: z.array(captionInputSchema),
    })
    .strict()
    .superRefine((input, context) => {
      const addIssue = (field: string, message: string | undefined) =>
        message && context.addIssue({code: 'custom', path: [field], message});

      const missingField = stored?.published && findMissingContent(input);
      if (missingField) {
        addIssue(missingField, MISSING_CONTENT_MESSAGES[missingField]);
      }
      addIssue('chapters', findChapterError(input.chapters, input.durationSec));
      addIssue('captions', findCaptionError(input.captions, input.durationSec));
    });
}

export type SessionInput = z.infer<ReturnType<typeof createSessionInputSchema>>;

/** The input that leaves `session` unchanged, or that of a blank form. */
export function createSessionInput(session?: Session): SessionInput {
  return {
    title: session?.title ?? '',
    category: session?.category ?? 'full',
    focusTags: session?.focusTags ?? [],
    description: session?.description ?? '',
    props: session?.props ?? '',
    caution: session?.caution ?? '',
    posterUrl: session?.posterUrl ?? '',
    mediaType: session?.mediaType ?? 'video',
    techniqueId: session?.techniqueId ?? null,
    mediaUrl: session?.mediaUrl ?? '',
    upload: null,
    durationSec: session?.durationSec ?? 0,
    chapters: session?.chapters ?? [],
    captions: session?.captions ?? [],
  };
}

/** An animated session has no media, chapters or captions, and any other has no technique. */
export function clearUnusedFields(input: SessionInput): SessionInput {
  return input.mediaType === 'animated'
    ? {...input, mediaUrl: '', upload: null, chapters: [], captions: []}
    : {...input, techniqueId: null};
}
