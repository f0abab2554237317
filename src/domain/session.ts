import {z} from 'zod/v3';
import {PAIN_AREAS, REASONS} from './answers';
import {TECHNIQUE_IDS} from './techniqueIds';

export const CATEGORIES = [
  'hardday',
  'full',
  'meditation',
  'nidra',
  'breathing',
] as const;
export const MEDIA_TYPES = ['video', 'audio', 'animated'] as const;
export const FOCUS_TAGS = [...PAIN_AREAS, ...REASONS] as const;
export const CHAPTER_KINDS = ['rest', 'return'] as const;
export const MAX_DURATION_SEC = 4 * 60 * 60;

export const titleSchema = z.string().trim().min(1).max(120);

export const chapterSchema = z.object({
  startSec: z.number().min(0).max(MAX_DURATION_SEC),
  title: titleSchema,
  kind: z.enum(CHAPTER_KINDS).optional(),
  /** Body areas that bear weight or strain during the chapter. */
  loads: z.array(z.enum(PAIN_AREAS)).max(PAIN_AREAS.length).optional(),
});

export const captionSchema = z.object({
  startSec: z.number().min(0).max(MAX_DURATION_SEC),
  endSec: z.number().min(0).max(MAX_DURATION_SEC),
  text: z.string().min(1).max(500),
});

/** The stored Session record. */
export const sessionSchema = z.object({
  id: z.string().uuid(),
  title: titleSchema,
  category: z.enum(CATEGORIES),
  mediaType: z.enum(MEDIA_TYPES),
  /** An https URL, a MediaStore reference, or '' when there is no media. */
  mediaUrl: z.string().max(2048),
  durationSec: z.number().int().min(1).max(MAX_DURATION_SEC),
  focusTags: z.array(z.enum(FOCUS_TAGS)).max(FOCUS_TAGS.length),
  published: z.boolean(),
  /** Time of first publication; null for a draft that was never published. */
  publishedAt: z.string().datetime().nullable(),
  /** Incremented when the media changes, which invalidates downloads. */
  mediaVersion: z.number().int().min(0),
  /** Set when `mediaType` is "animated". */
  techniqueId: z.enum(TECHNIQUE_IDS).optional(),
  description: z.string().max(2000).optional(),
  posterUrl: z.string().url().max(2048).optional(),
  /** Equipment as a phrase, such as "a mat and a folded blanket". */
  props: z.string().max(200).optional(),
  caution: z.string().max(500).optional(),
  mediaBytes: z.number().int().positive().optional(),
  captions: z.array(captionSchema).max(5000).optional(),
  /** Sorted by `startSec`. A chapter ends where the next one starts. */
  chapters: z.array(chapterSchema).max(100).optional(),
});

/** A published session as `GET /sessions` lists it. Media URL and captions have their own routes. */
export const listedSessionSchema = sessionSchema
  .omit({captions: true, mediaUrl: true, published: true})
  .extend({publishedAt: z.string().datetime(), hasCaptions: z.boolean()});

export type Category = (typeof CATEGORIES)[number];
export type MediaType = (typeof MEDIA_TYPES)[number];
export type FocusTag = (typeof FOCUS_TAGS)[number];
export type Chapter = z.infer<typeof chapterSchema>;
export type Caption = z.infer<typeof captionSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type ListedSession = z.infer<typeof listedSessionSchema>;
