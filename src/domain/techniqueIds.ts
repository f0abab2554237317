export const TECHNIQUE_IDS = ['box', '4-7-8', 'sigh'] as const;

export type TechniqueId = (typeof TECHNIQUE_IDS)[number];

/** Fixed session ids, so that a breathing break counts with an empty catalogue. */
export const TECHNIQUE_SESSION_IDS: Record<TechniqueId, string> = {
  box: '3f6c1d52-8a47-4b0e-9c31-5d2e7a9b4c01',
  '4-7-8': '7b9e4a18-2c65-4d3f-8e07-1a6f3c8d5b02',
  sigh: 'c2d85f73-6e19-4a8b-b4f2-9e0d1b7a6f03',
};
