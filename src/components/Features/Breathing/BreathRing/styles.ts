import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  layers: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  layer: {position: 'absolute'},
  label: {maxWidth: '62%'},
  count: {fontWeight: '400', fontVariant: ['tabular-nums']},
});
