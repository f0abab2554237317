// Plain values with no React Native import, so that the web pages share them.

export const gradients = {
  day: ['#17213f', '#10394f', '#07525f'],
  night: ['#070b1a', '#0b1730', '#0b2433'],
} as const;

export const colors = {
  text: '#ffffff',
  textSecondary: 'rgba(255, 255, 255, 0.78)',
  /** Text and icons on `selected` or `accent`. */
  ink: '#10344a',
  accent: '#f3d9ae',
  selected: '#ffffff',
  card: 'rgba(255, 255, 255, 0.09)',
  control: 'rgba(255, 255, 255, 0.12)',
  outline: 'rgba(255, 255, 255, 0.55)',
  divider: 'rgba(255, 255, 255, 0.22)',
  glow: '#9fe3dc',
  scrim: 'rgba(4, 8, 20, 0.66)',
  transparent: 'transparent',
} as const;

export const fontSizes = {
  display: 34,
  title: 28,
  heading: 20,
  body: 17,
  secondary: 15,
  label: 13,
} as const;

export const radii = {pill: 999, card: 28, thumbnail: 20} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  card: 18,
  gutter: 20,
  xl: 28,
} as const;

export const sizes = {
  touchTarget: 48,
  button: 54,
  seekButton: 64,
  playButton: 88,
  icon: 24,
  iconSmall: 18,
  iconStroke: 1.75,
  /** Caps the content column on tablets and in landscape. */
  contentMaxWidth: 600,
} as const;

export const opacities = {pressed: 0.7, disabled: 0.45} as const;

export type ColorName = keyof typeof colors;
export type GradientName = keyof typeof gradients;
