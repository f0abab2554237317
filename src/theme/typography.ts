import {StyleSheet} from 'react-native';
import {fontSizes} from './tokens';

const fontFamily = 'Figtree';

export const typography = StyleSheet.create({
  display: {
    fontFamily,
    fontSize: fontSizes.display,
    lineHeight: 42,
    fontWeight: '600',
    letterSpacing: -0.6,
  },
  title: {
    fontFamily,
    fontSize: fontSizes.title,
    lineHeight: 35,
    fontWeight: '600',
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily,
    fontSize: fontSizes.heading,
    lineHeight: 26,
    fontWeight: '600',
  },
  bodyStrong: {
    fontFamily,
    fontSize: fontSizes.body,
    lineHeight: 23,
    fontWeight: '600',
  },
  body: {
    fontFamily,
    fontSize: fontSizes.body,
    lineHeight: 24,
    fontWeight: '400',
  },
  secondaryStrong: {
    fontFamily,
    fontSize: fontSizes.secondary,
    lineHeight: 21,
    fontWeight: '500',
  },
  secondary: {
    fontFamily,
    fontSize: fontSizes.secondary,
    lineHeight: 21,
    fontWeight: '400',
  },
  label: {
    fontFamily,
    fontSize: fontSizes.label,
    lineHeight: 18,
    fontWeight: '500',
  },
  overline: {
    fontFamily,
    fontSize: fontSizes.label,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;

/** Large type grows less than body type, as the system's own does, so that a word still fits a line. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.5,
  heading: 1.8,
};
