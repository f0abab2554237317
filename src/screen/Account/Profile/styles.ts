import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/tokens';

export const styles = StyleSheet.create({
  identity: {marginBottom: spacing.sm},
  signOutButton: {marginTop: spacing.sm},
});
