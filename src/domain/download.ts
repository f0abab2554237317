import {z} from 'zod/v3';
import type {ListedSession} from './session';

export const downloadSchema = z.object({
  sessionId: z.string().uuid(),
  mediaVersion: z.number().int(),
  /** Relative to the downloads directory, whose absolute path changes across iOS updates. */
  localPath: z.string(),
  /** Size of the verified media file; 0 until `state` is "done". */
  bytes: z.number().int(),
  state: z.enum(['queued', 'downloading', 'done', 'failed']),
  failure: z.enum(['storage-full', 'transfer']).nullable(),
  hasPoster: z.boolean(),
});

export type Download = z.infer<typeof downloadSchema>;

export function createDownload(session: ListedSession): Download {
  return {
    sessionId: session.id,
    mediaVersion: session.mediaVersion,
    localPath: '',
    bytes: 0,
    state: 'queued',
    failure: null,
    hasPoster: false,
  };
}

export function isDownloadPending(download: Download): boolean {
  return download.state === 'queued' || download.state === 'downloading';
}

/** The file names of one download. All of them start with `prefix`. */
export function getDownloadFileNames({sessionId, mediaVersion}: Download) {
  const prefix = `${sessionId}-v${mediaVersion}.`;
  return {
    prefix,
    partial: `${prefix}partial`,
    segment: `${prefix}segment`,
    captions: `${prefix}captions.json`,
    poster: `${prefix}poster.jpg`,
  };
}

/** A failed transfer keeps only its verified bytes, for the retry to resume from. */
export function ownsFile(download: Download, fileName: string): boolean {
  const {prefix, partial} = getDownloadFileNames(download);
  return download.state === 'failed'
    ? download.failure === 'transfer' && fileName === partial
    : fileName.startsWith(prefix);
}
