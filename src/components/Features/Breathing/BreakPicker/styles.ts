import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme/tokens';

export const styles = StyleSheet.create({
  cards: {gap: spacing.md, marginBottom: spacing.xs},
  caution: {alignItems: 'flex-start'},
});
