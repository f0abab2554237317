import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  // Without this, text in a row overflows instead of wrapping.
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
});
