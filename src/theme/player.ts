export const playerColors = {
  letterbox: '#040814',
  dimmer: 'rgba(0, 0, 0, 0.94)',
  /** Behind text that lies over the picture. */
  backing: 'rgba(6, 14, 30, 0.86)',
} as const;

export const VIDEO_ASPECT_RATIO = 16 / 9;
