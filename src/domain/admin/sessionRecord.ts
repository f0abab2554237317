import type {z} from 'zod/v3';
import {type Session, sessionSchema} from '../session';
import type {SessionInput} from './sessionInput';

/** A row of the admin's session list. */
export const sessionSummarySchema = sessionSchema.pick({
  id: true,
  title: true,
  category: true,
  mediaType: true,
  durationSec: true,
  published: true,
  posterUrl: true,
});

export type SessionSummary = z.infer<typeof sessionSummarySchema>;

function getMediaFields(
  {mediaUrl, upload}: SessionInput,
  stored: Session | undefined,
): Pick<Session, 'mediaUrl' | 'mediaVersion' | 'mediaBytes'> {
  if (mediaUrl === stored?.mediaUrl) {
    const {mediaVersion, mediaBytes} = stored;
    return {mediaUrl, mediaVersion, mediaBytes};
  }
  return {
    mediaUrl,
    mediaVersion: (stored?.mediaVersion ?? 0) + 1,
    // The app rejects a download of any other size, so a link gets none.
    mediaBytes: upload?.byteCount,
  };
}

/** The record to store. With an `upload`, `input.mediaUrl` must be its MediaStore reference. */
export function createSessionRecord(
  id: string,
  input: SessionInput,
  stored: Session | undefined,
): Session {
  return {
    id,
    title: input.title,
    category: input.category,
    mediaType: input.mediaType,
    durationSec: input.durationSec,
    focusTags: [...new Set(input.focusTags)],
    published: stored?.published ?? false,
    publishedAt: stored?.publishedAt ?? null,
    ...getMediaFields(input, stored),
    techniqueId: input.techniqueId ?? undefined,
    description: input.description || undefined,
    posterUrl: input.posterUrl || undefined,
    props: input.props || undefined,
    caution: input.caution || undefined,
    chapters: input.chapters.length > 0 ? input.chapters : undefined,
    captions: input.captions.length > 0 ? input.captions : undefined,
  };
}
