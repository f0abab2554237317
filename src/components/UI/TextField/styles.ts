import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '../../../theme/tokens';
import {typography} from '../../../theme/typography';

export const styles = StyleSheet.create({
  field: {gap: 6},
  caption: {paddingHorizontal: spacing.xs},
  inputRow: {justifyContent: 'center'},
  input: {
    // No lineHeight: iOS misplaces the text of a single-line input that has one.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  passwordInput: {paddingRight: sizes.touchTarget + spacing.sm},
  invalidInput: {borderColor: colors.accent},
  visibilityButton: {position: 'absolute', right: spacing.xs},
});
